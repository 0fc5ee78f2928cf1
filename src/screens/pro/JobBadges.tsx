import type {Booking} from '../../../domain/model/booking';
import {Badge} from '../../components';
import {useWords} from '../../hooks/useWords';

interface Props {
  job: Pick<Booking, 'earlierVisits' | 'sameDay' | 'returnBy'> & {askedFor: unknown};
}

/** What sets an offer or a job apart, for a row that wraps. */
export function JobBadges({job: {askedFor, earlierVisits, sameDay, returnBy}}: Props) {
  const {t} = useWords();
  return (
    <>
      {!!askedFor && <Badge icon="heart" label={t('pro.badge.askedFor')} />}
      {earlierVisits > 0 ? (
        <Badge icon="repeat" label={t('pro.badge.visits', {count: earlierVisits})} />
      ) : (
        <Badge tone="muted" label={t('pro.badge.newCustomer')} />
      )}
      {sameDay && (
        <Badge
          tone="warning"
          icon="lightning-bolt"
          label={t(returnBy ? 'pro.badge.rush' : 'pro.badge.sameDay')}
        />
      )}
    </>
  );
}
