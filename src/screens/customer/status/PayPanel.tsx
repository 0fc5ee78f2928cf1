import {useState} from 'react';
import {phaseOf} from '../../../../domain/lifecycle/phase';
import {whyNot} from '../../../../domain/lifecycle/transitions';
import type {Booking} from '../../../../domain/model/booking';
import {Button, Card, Problem, Text} from '../../../components';
import {usePaying} from '../../../hooks/useCheckout';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {MethodLine, MethodList} from '../order/Methods';
import {Headline, useProName} from './Headline';

export function PayPanel({booking}: {booking: Booking}) {
  const {t, when} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const [method, setMethod] = useState(booking.method);
  const pay = usePaying('pay');
  const {id: bookingId, due} = booking;
  if (!due) return null;

  const closed = whyNot(booking, 'pay', now);
  const Methods = due.declined ? MethodList : MethodLine;
  return (
    <>
      <Headline booking={booking} />
      <Card>
        <Problem text={due.declined && t('status.pay.declined')} />
        <Text colour="muted">
          {phaseOf(booking) === 'quoteUnpaid'
            ? t('status.pay.toStart', {name})
            : t('status.pay.by', {time: when.dayAndTime(due.deadline)})}
        </Text>
        <Methods method={method} onChange={setMethod} />
        <Problem text={closed ? t(`refusals.${closed}`) : pay.error} />
        <Button
          label={t('booking.pay', {total: due.amount, method: t(`common.method.${method}`)})}
          disabled={!!closed}
          busy={pay.busy}
          onPress={() => pay.run({bookingId, dueId: due.id, method})}
        />
      </Card>
    </>
  );
}
