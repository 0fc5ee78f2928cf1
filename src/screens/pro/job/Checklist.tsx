import type {Booking} from '../../../../domain/model/booking';
import {Caption, Card, CheckRow, Section} from '../../../components';
import {useCategory} from '../../../hooks/useCatalogue';
import {useChecklistTicks} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';

/** An aid to the pro's memory. It stays on their phone and blocks nothing. */
export function Checklist({job}: {job: Booking}) {
  const {t, say} = useWords();
  const lines = useCategory(job.service.categoryId).data?.checklist;
  const {ticked, setTick} = useChecklistTicks(job.id);
  if (!lines?.length) return null;
  const done = lines.filter(({en}) => ticked.includes(en)).length;
  return (
    <Section
      title={t('pro.job.checklist')}
      aside={<Caption>{t('pro.doneOf', {done, all: lines.length})}</Caption>}
    >
      <Card list>
        {lines.map(line => (
          <CheckRow
            key={line.en}
            light
            title={say(line)}
            checked={ticked.includes(line.en)}
            onChange={on => setTick(line.en, on)}
          />
        ))}
      </Card>
    </Section>
  );
}
