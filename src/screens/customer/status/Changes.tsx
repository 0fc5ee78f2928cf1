/** Rescheduling and cancelling, as far as the lifecycle allows them now. */
import {useState} from 'react';
import {can, freeChangeEnds} from '../../../../domain/lifecycle/transitions';
import type {Booking} from '../../../../domain/model/booking';
import {
  Button,
  ConfirmSheet,
  HelpSheet,
  Link,
  Loaded,
  Notice,
  Problem,
  Row,
  Sheet,
  showToast,
  Text,
} from '../../../components';
import {useAnswer, useCall} from '../../../hooks/useAction';
import {usePayments} from '../../../hooks/useBookings';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {FreeTimes} from '../rebook/FreeTimes';
import {useProName} from './Headline';

interface Props {
  booking: Booking;
  onClose: () => void;
}

function RescheduleSheet({booking, onClose}: Props) {
  const {t, when} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const [scheduledAt, setScheduledAt] = useState<number | null>(null);
  const times = useAnswer('bookings', 'proTimes', {bookingId: booking.id});
  const move = useCall('bookings', 'reschedule', () => {
    showToast({title: t('status.move.done', {name})});
    onClose();
  });
  const footer = (
    <>
      <Problem text={move.error} />
      <Button
        label={
          scheduledAt
            ? t('status.move.to', {time: when.dayAndTime(scheduledAt)})
            : t('status.pickTime')
        }
        disabled={!scheduledAt}
        busy={move.busy}
        onPress={() => scheduledAt && move.run({bookingId: booking.id, scheduledAt})}
      />
    </>
  );
  return (
    <Sheet title={t('status.move.open')} onClose={onClose} footer={footer}>
      <Text colour="muted">{t('status.move.body', {name})}</Text>
      <Loaded from={times} rows={1}>
        {({free}) => {
          const others = free.filter(start => start !== booking.scheduledAt);
          return others.length > 0 ? (
            <FreeTimes free={others} chosen={scheduledAt} now={now} onPick={setScheduledAt} />
          ) : (
            <Notice tone="warning" text={t('status.move.none', {name})} />
          );
        }}
      </Loaded>
    </Sheet>
  );
}

function CancelSheet({booking, onClose}: Props) {
  const {t} = useWords();
  const cancel = useCall('bookings', 'cancel', onClose);
  const amount = usePayments(booking.id).data?.reduce((sum, {kept}) => sum + kept, 0);
  const money = amount
    ? t('status.cancel.refund', {amount, method: t(`common.method.${booking.method}`)})
    : t('status.cancel.free');
  return (
    <ConfirmSheet
      danger
      title={t('status.cancel.ask')}
      body={booking.appliedDiscount ? `${money} ${t('status.cancel.discount')}` : money}
      confirm={t('status.cancel.confirm')}
      dismiss={t('status.cancel.keep')}
      progress={cancel}
      onConfirm={() => cancel.run({bookingId: booking.id})}
      onClose={onClose}
    />
  );
}

export function Changes({booking}: {booking: Booking}) {
  const {t, when} = useWords();
  const now = useNow();
  const [sheet, setSheet] = useState<'move' | 'cancel' | 'ask' | null>(null);
  const close = () => setSheet(null);
  const movable = can(booking, 'reschedule', now);

  return (
    <>
      {can(booking, 'cancel', now) && (
        <Row wrap gap={8}>
          {movable && (
            <Button
              small
              grow
              look="tonal"
              icon="calendar-edit"
              label={t('status.move.open')}
              onPress={() => setSheet('move')}
            />
          )}
          <Button
            small
            grow
            look="plainDanger"
            label={t('status.cancel.open')}
            onPress={() => setSheet('cancel')}
          />
        </Row>
      )}
      <Notice
        bare
        tone="success"
        text={movable && t('status.freeUntil', {time: when.dayAndTime(freeChangeEnds(booking))})}
      />
      <Notice bare text={can(booking, 'askToCancel', now) && t('status.cancel.late')}>
        <Link label={t('status.cancel.askTeam')} onPress={() => setSheet('ask')} />
      </Notice>
      {sheet === 'move' && <RescheduleSheet booking={booking} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet booking={booking} onClose={close} />}
      <HelpSheet
        bookingId={booking.id}
        open={sheet === 'ask'}
        onClose={close}
        cancellation={{title: t('status.cancel.askTeam'), body: t('status.cancel.askBody')}}
      />
    </>
  );
}
