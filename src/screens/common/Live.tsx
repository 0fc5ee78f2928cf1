import {useRunOutbox} from '../../hooks/useOutbox';
import {Alerts} from './alerts/Alerts';
import {Calls} from './calls/Calls';

/** What goes on whichever screen is open: sending messages, announcing news, and calls. */
export default function Live() {
  useRunOutbox();
  return (
    <>
      <Alerts />
      <Calls />
    </>
  );
}
