import {can} from '../../../../domain/lifecycle/transitions';
import type {Booking} from '../../../../domain/model/booking';
import type {Payment, RefundStatus} from '../../../../domain/model/payment';
import {formatPesos} from '../../../../domain/money';
import {payoutRange} from '../../../../domain/pricing';
import {
  Badge,
  Button,
  Column,
  Divider,
  Fact,
  joined,
  ListRow,
  Notice,
  Problem,
  Row,
  showToast,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {Bill} from '../../common/Bill';
import {Part} from '../shell/Pane';
import {ByHand} from './ByHand';
import {RefundButton} from './Settlement';

const REFUND_TONES = {done: 'success', pending: 'primary', failed: 'danger'} as const;

export const RefundBadge = ({status}: {status: RefundStatus}) => (
  <Badge tone={REFUND_TONES[status]} label={useWords().t(`staff.refunds.${status}`)} />
);

export function RetryButton({bookingId}: {bookingId: string}) {
  const {t} = useWords();
  const retry = useCall('staff', 'retryMoney', () => showToast({title: t('staff.money.retried')}));
  return (
    <>
      <Button
        small
        icon="refresh"
        label={t('common.retry')}
        busy={retry.busy}
        onPress={() => retry.run({bookingId})}
      />
      <Problem text={retry.error} />
    </>
  );
}

function PaymentRows({booking, payment, now}: {booking: Booking; payment: Payment; now: number}) {
  const {t, when} = useWords();
  const {method, amount, status, providerRef, createdAt, refunds, kept} = payment;
  return (
    <Column>
      <Divider />
      <ListRow
        icon={method === 'card' ? 'credit-card-outline' : 'wallet-outline'}
        title={joined(formatPesos(amount), t(`booking.method.${method}`))}
        detail={joined(t(`status.payment.${status}`), when.dayAndTime(createdAt, now), providerRef)}
      />
      {refunds.map(refund => (
        <ListRow
          key={refund.id}
          title={t('staff.money.refundOf', {amount: refund.amount})}
          detail={joined(
            when.dayAndTime(refund.at, now),
            refund.reason ?? t('staff.money.automatic'),
          )}
          trailing={<RefundBadge status={refund.status} />}
        />
      ))}
      <ByHand booking={booking} payment={payment} />
      {can(booking, 'refund', now) && status === 'captured' && kept > 0 && (
        <Row>
          <RefundButton booking={booking} payment={payment} />
        </Row>
      )}
    </Column>
  );
}

export function Money({
  booking,
  payments,
  now,
}: {
  booking: Booking;
  payments: Payment[];
  now: number;
}) {
  const {t, when, priceRange} = useWords();
  const {payoutMin, payoutMax} = payoutRange(booking);
  const {due} = booking;
  return (
    <Part title={t('staff.money.title')}>
      <Bill of={booking} />
      <Fact label={t('staff.money.proEarns')} value={priceRange(payoutMin, payoutMax)} />
      <Notice
        tone="warning"
        text={
          due &&
          t('staff.money.due', {amount: due.amount, time: when.dayAndTime(due.deadline, now)})
        }
      />
      {[...payments]
        .sort((a, b) => a.createdAt - b.createdAt)
        .map(payment => (
          <PaymentRows key={payment.id} booking={booking} payment={payment} now={now} />
        ))}
    </Part>
  );
}
