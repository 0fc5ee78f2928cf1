import {historyOf, type HistoryEntry} from '../../../../domain/console/history';
import type {Booking, Withdrawal} from '../../../../domain/model/booking';
import type {PastOffer} from '../../../../domain/model/offer';
import type {Payment} from '../../../../domain/model/payment';
import {Timeline} from '../../../components';
import {useNames} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';

interface Props {
  booking: Booking;
  offers: PastOffer[];
  withdrawals: Withdrawal[];
  payments: Payment[];
  now: number;
}

export function History({booking, offers, withdrawals, payments, now}: Props) {
  const {t, when} = useWords();
  const entries = historyOf(booking, offers, withdrawals);
  const nameOf = useNames(entries.map(({providerId}) => providerId));
  const latestFirst = [...payments].sort((a, b) => (b.paidAt ?? 0) - (a.paidAt ?? 0));

  function labelOf({type, at, amount, providerId, declineReason}: HistoryEntry): string {
    const name = providerId ? nameOf(providerId) : t('staff.history.somePro');
    if (type === 'cancelled')
      return t(`staff.history.cancelledBy.${booking.cancellation?.cause ?? 'staff'}`);
    if (type === 'assigned' && !providerId) return t('staff.history.assignedEarlier');
    if (declineReason)
      return t('staff.history.declinedFor', {name, why: t(`staff.history.why.${declineReason}`)});
    const {method} = latestFirst.find(({paidAt}) => paidAt !== null && paidAt <= at) ?? booking;
    return t(`staff.history.${type}`, {name, amount, method: t(`common.method.${method}`)});
  }

  return (
    <Timeline
      items={entries.map((entry, index) => ({
        label: labelOf(entry),
        detail: entry.reason,
        time: when.stamp(entry.at, now),
        state: booking.open && index === entries.length - 1 ? 'current' : 'done',
      }))}
    />
  );
}
