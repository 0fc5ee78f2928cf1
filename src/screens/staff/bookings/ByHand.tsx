import {settlementByHand} from '../../../../domain/lifecycle/byHand';
import type {Booking} from '../../../../domain/model/booking';
import type {Payment} from '../../../../domain/model/payment';
import {Notice, Row} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {AskingButton} from '../shell/controls';

/** Money settled outside the gateway, and the way to record more of it. */
export function ByHand({booking, payment}: {booking: Booking; payment: Payment}) {
  const {t} = useWords();
  const settle = useCall('staff', 'settleByHand');
  const next = settlementByHand(booking, payment);

  return (
    <>
      {(['returnedByHand', 'writtenOff'] as const).map(as => (
        <Notice
          key={as}
          icon="hand-coin-outline"
          text={payment[as] > 0 && t(`staff.byHand.${as}.done`, {amount: payment[as]})}
        />
      ))}
      {next && (
        <Row>
          <AskingButton
            button={{look: 'neutral', label: t(`staff.byHand.${next.as}.open`)}}
            title={t(`staff.byHand.${next.as}.open`)}
            body={t(`staff.byHand.${next.as}.body`, next)}
            confirm={t(`staff.byHand.${next.as}.confirm`, next)}
            words={{label: t('staff.byHand.reason')}}
            progress={settle}
            onConfirm={reason =>
              settle.run({
                bookingId: booking.id,
                paymentId: payment.id,
                amount: next.amount,
                reason,
              })
            }
          />
        </Row>
      )}
    </>
  );
}
