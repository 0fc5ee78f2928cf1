import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {addDays, dayOf, HOUR, MINUTE, startOf} from '../../../domain/time';
import {timeText} from '../../../domain/timeText';
import {useNow} from '../../../src/hooks/useNow';
import {serverNow} from '../../../src/services/clock';
import {SIGN_INS} from '../../sample/signIns';
import {jumpTo, tool} from '../tools';
import {Inbox} from './Inbox';
import './panel.css';

const when = timeText('en');

const jobInView = () => tool('job', /\/booking\/(\w+)/.exec(location.pathname)?.[1]);

function Panel() {
  const now = useNow();
  const [drawer, setDrawer] = useState<'people' | 'inbox' | null>(
    sessionStorage.length ? null : 'people',
  );
  const [note, setNote] = useState('');

  const toggle = (name: typeof drawer, label: string) => (
    <button
      aria-expanded={drawer === name}
      onClick={() => setDrawer(drawer === name ? null : name)}
    >
      {label}
    </button>
  );

  async function openPro() {
    const job = await jobInView();
    setNote(job?.proId ? '' : 'No pro has this booking or its offer.');
    if (job?.proId) window.open(`/?as=${job.proId}`, '_blank', 'noopener');
  }

  async function jumpToJob() {
    const job = await jobInView();
    setNote(job ? '' : 'Open a booking first.');
    if (job) await jumpTo(job.scheduledAt - MINUTE);
  }

  return (
    <>
      <div className="row">
        <b>Dev</b>
        {toggle('people', 'Sign in as…')}
        <button onClick={openPro}>Open the pro who has this offer</button>
        {toggle('inbox', 'SMS and mail')}
        <time>{when.dayAndTime(now)}</time>
        <button onClick={() => jumpTo(serverNow() + 10 * MINUTE)}>+10 minutes</button>
        <button onClick={jumpToJob}>To this job’s start</button>
        <button onClick={() => jumpTo(startOf(addDays(dayOf(now), 1)) + 9 * HOUR)}>
          To 9:00 tomorrow
        </button>
        <span role="status">{note}</span>
      </div>
      {drawer === 'people' && (
        <div className="row">
          {SIGN_INS.map(({id, label}) => (
            <a key={id} href={`/?as=${id}`}>
              {label}
            </a>
          ))}
        </div>
      )}
      {drawer === 'inbox' && <Inbox />}
    </>
  );
}

export function showPanel(): void {
  const panel = Object.assign(document.createElement('aside'), {id: 'dev-panel'});
  document.body.before(panel);
  createRoot(panel).render(<Panel />);
}
