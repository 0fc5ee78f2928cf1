/** Cancelling, completing and refunding: each takes a reason, and sets what the pro earns. */
import {useState} from 'react';
import {pesosText} from '../../../../domain/console/figures';
import {holdsThings} from '../../../../domain/lifecycle/progress';
import type {Booking} from '../../../../domain/model/booking';
import type {Payment} from '../../../../domain/model/payment';
import {parsePesos} from '../../../../domain/money';
import {highestPayout} from '../../../../domain/pricing';
import {Notice, PesoField, showToast} from '../../../components';
import {useCall, useRequestId} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {AskingButton} from '../shell/controls';

interface Amount {
  label: string;
  hint: string;
  usual: number;
  min: number;
  max: number;
}

/** A field that shows the usual amount until another is typed. */
function useAmount({label, hint, usual, min, max}: Amount) {
  const {t} = useWords();
  const [typed, setTyped] = useState<string | null>(null);
  const [checked, setChecked] = useState(false);
  const text = typed ?? pesosText(usual);
  const amount = parsePesos(text);
  const outside = amount !== null && (amount < min || amount > max);
  return {
    field: (
      <PesoField
        label={label}
        hint={hint}
        value={text}
        onChangeText={setTyped}
        checked={checked}
        error={outside ? t('staff.settle.between', {min, max}) : null}
      />
    ),
    amount: outside ? null : amount,
    check: () => setChecked(true),
    reset: () => setTyped(null),
  };
}

function usePayout(booking: Booking, usual: number) {
  const {t} = useWords();
  return useAmount({
    label: t('staff.settle.payout'),
    hint: t('staff.settle.payoutHint', {payout: booking.payout}),
    usual,
    min: 0,
    max: highestPayout(booking),
  });
}

export function EndButton({
  booking,
  ending,
}: {
  booking: Booking;
  ending: 'cancelBooking' | 'completeBooking';
}) {
  const {t} = useWords();
  const cancels = ending === 'cancelBooking';
  const payout = usePayout(booking, cancels ? 0 : booking.payout);
  const end = useCall('staff', ending, () => showToast({title: t(`staff.${ending}.done`)}));

  function send(reason: string) {
    payout.check();
    return (
      payout.amount !== null && end.run({bookingId: booking.id, reason, payout: payout.amount})
    );
  }

  return (
    <AskingButton
      button={{
        label: t(`staff.${ending}.open`),
        look: cancels ? 'neutral' : 'tonal',
        icon: cancels ? undefined : 'check',
      }}
      title={t(`staff.${ending}.title`, {code: booking.code})}
      body={t(`staff.${ending}.body`)}
      confirm={t(`staff.${ending}.confirm`)}
      danger={cancels}
      words={{label: t('staff.reason')}}
      progress={end}
      onConfirm={send}
    >
      <Notice
        tone="warning"
        text={cancels && holdsThings(booking) && t('staff.cancelBooking.collected')}
      />
      {booking.providerId !== null && payout.field}
    </AskingButton>
  );
}

export function RefundButton({booking, payment}: {booking: Booking; payment: Payment}) {
  const {t} = useWords();
  const {id: paymentId, kept, method} = payment;
  const [requestId, renew] = useRequestId();
  const payout = usePayout(booking, booking.payout);
  const sum = useAmount({
    label: t('staff.refund.amount'),
    hint: t('staff.refund.amountHint', {kept}),
    usual: kept,
    min: 1,
    max: kept,
  });
  const refund = useCall('staff', 'refund', () => {
    showToast({title: t('staff.refund.done')});
    renew();
    sum.reset();
    payout.reset();
  });

  function send(reason: string) {
    sum.check();
    payout.check();
    if (sum.amount === null || payout.amount === null) return false;
    return refund.run({
      bookingId: booking.id,
      paymentId,
      requestId,
      reason,
      amount: sum.amount,
      payout: payout.amount,
    });
  }

  return (
    <AskingButton
      button={{label: t('staff.refund.open'), look: 'tonal', icon: 'cash-refund'}}
      title={t('staff.refund.title', {code: booking.code})}
      body={t('staff.refund.body', {method: t(`common.method.${method}`)})}
      confirm={
        sum.amount ? t('staff.refund.confirm', {amount: sum.amount}) : t('staff.refund.open')
      }
      words={{label: t('staff.reason')}}
      progress={refund}
      // After a lost reply the last refund may have gone through, and this one is then another.
      onOpen={() => payment.refunds.some(({id}) => id === requestId) && renew()}
      onConfirm={send}
    >
      {sum.field}
      {payout.field}
    </AskingButton>
  );
}
