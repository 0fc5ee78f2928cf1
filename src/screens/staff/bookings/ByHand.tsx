import {useState} from 'react';
import {settlementByHand} from '../../../../domain/lifecycle/byHand';
import type {Booking} from '../../../../domain/model/booking';
import type {Payment} from '../../../../domain/model/payment';
import {MAX_REASON_LENGTH} from '../../../../domain/policy';
import {Button, MessageSheet, Notice, Row} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';

/** Money settled outside the gateway, and the way to record more of it. */
export function ByHand({booking, payment}: {booking: Booking; payment: Payment}) {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const close = () => setOpen(false);
  const settle = useCall('staff', 'settleByHand', close);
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
          <Button
            small
            look="neutral"
            label={t(`staff.byHand.${next.as}.open`)}
            onPress={() => setOpen(true)}
          />
        </Row>
      )}
      {next && open && (
        <MessageSheet
          title={t(`staff.byHand.${next.as}.open`)}
          body={t(`staff.byHand.${next.as}.body`, next)}
          confirm={t(`staff.byHand.${next.as}.confirm`, next)}
          label={t('staff.byHand.reason')}
          limit={MAX_REASON_LENGTH}
          text={text}
          onChangeText={setText}
          progress={settle}
          onSend={reason =>
            settle.run({bookingId: booking.id, paymentId: payment.id, amount: next.amount, reason})
          }
          onClose={close}
        />
      )}
    </>
  );
}
