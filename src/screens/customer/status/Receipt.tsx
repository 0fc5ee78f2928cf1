import type {Booking} from '../../../../domain/model/booking';
import type {Payment} from '../../../../domain/model/payment';
import {formatPesos} from '../../../../domain/money';
import {Card, Divider, Fact, Notice, Section} from '../../../components';
import {usePayments} from '../../../hooks/useBookings';
import {useWords} from '../../../hooks/useWords';
import {Bill} from '../../common/Bill';

const REFUND_TONES = {
  done: 'success',
  byHand: 'success',
  pending: 'primary',
  failed: 'warning',
} as const;

/** The attempts in which money moved, oldest first. */
const usePaid = (booking: Booking): Payment[] =>
  (usePayments(booking.id).data ?? [])
    .filter(({paidAt}) => paidAt)
    .sort((a, b) => a.createdAt - b.createdAt);

/** Money going back. It is called returned only once the gateway has confirmed it. */
export function Refunds({booking}: {booking: Booking}) {
  const {t} = useWords();
  return usePaid(booking).flatMap(({id: paymentId, method, refunds, returnedByHand}) =>
    [...refunds, {id: paymentId, amount: returnedByHand, status: 'byHand' as const}]
      .filter(({amount}) => amount > 0)
      .map(({id, amount, status}) => (
        <Notice
          key={id}
          icon="cash-refund"
          tone={REFUND_TONES[status]}
          text={t(`status.refund.${status}`, {amount, method: t(`common.method.${method}`)})}
        />
      )),
  );
}

export function Receipt({booking}: {booking: Booking}) {
  const {t, when} = useWords();
  const payments = usePaid(booking);
  return (
    <Section title={t(booking.completedAt ? 'status.receipt' : 'status.price')}>
      <Card gap={10}>
        <Bill of={booking} />
        {payments.length > 0 && <Divider />}
        {payments.map(({id, method, status, amount}) => (
          <Fact
            key={id}
            label={t(`booking.method.${method}`)}
            value={`${formatPesos(amount)} · ${t(`status.payment.${status}`)}`}
          />
        ))}
        {booking.completedAt !== null && (
          <>
            {payments.map(({id, providerRef}) => (
              <Fact key={id} label={t('status.reference')} value={providerRef ?? booking.code} />
            ))}
            <Fact
              label={t('common.phase.completed')}
              value={when.dayAndTime(booking.completedAt)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
