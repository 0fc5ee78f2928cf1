import {Link, Problem} from '../../components';
import type {Action} from '../../hooks/useAction';
import {useWords} from '../../hooks/useWords';

type Outcome = Pick<Action<[]>, 'error' | 'refusal'>;

/** The server's "no", which belongs beside its field. */
export const refusalOf = ({error, refusal}: Outcome): string | null => refusal && error;

/** A slow or unreachable service is no fault of what was typed, so it gets Retry instead. */
export function Unanswered({action, onRetry}: {action: Outcome; onRetry: () => unknown}) {
  const {t} = useWords();
  return (
    <Problem text={!action.refusal && action.error}>
      <Link colour="danger" label={t('common.retry')} onPress={onRetry} />
    </Problem>
  );
}
