import {useState} from 'react';
import {chosenTerms, stillOffered, type Terms} from '../../../../domain/lifecycle/terms';
import type {Booking} from '../../../../domain/model/booking';
import type {Category} from '../../../../domain/model/catalogue';
import {BOOKING_DAYS} from '../../../../domain/policy';
import {attempt, Refusal} from '../../../../domain/refusal';
import {bookableDays, slotsOn} from '../../../../domain/slots';
import {dayOf} from '../../../../domain/time';
import {Button, Card, Fact, Loaded, Notice, Problem, Sheet} from '../../../components';
import {useAnswer} from '../../../hooks/useAction';
import {usePaying} from '../../../hooks/useCheckout';
import {mapLoading} from '../../../hooks/useLive';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {DroppedAddOns} from '../order/AddOns';
import {MethodLine} from '../order/Methods';
import {FreeTimes} from '../rebook/FreeTimes';
import {useProName} from './Headline';

export interface Way {
  pro: 'same' | 'any';
  newTime: boolean;
}

interface Props {
  booking: Booking;
  category: Category;
  way: Way;
  onClose: () => void;
}

export function useTotalText() {
  const {priceRange} = useWords();
  return ({service, total}: Pick<Terms, 'service' | 'total'>) =>
    service.pricingType === 'fixed'
      ? priceRange(total, total)
      : priceRange(service.priceMin, service.priceMax);
}

/** The times to choose from: that pro's, or those at which any pro is free. */
function useFreeTimes({booking, category, way}: Props, now: number) {
  const {id: bookingId, service, gender} = booking;
  const order = {categoryId: category.id, ...stillOffered(category, service), gender};
  const anyone = useAnswer(
    'bookings',
    'takenSlots',
    way.newTime && way.pro === 'any'
      ? {...order, firstDay: dayOf(now), days: BOOKING_DAYS + 1}
      : null,
  );
  const theirs = useAnswer('bookings', 'proTimes', way.pro === 'same' ? {bookingId} : null);
  if (way.pro === 'same') return mapLoading(theirs, ({free}) => free);
  return mapLoading(anyone, ({taken}) => {
    const all = bookableDays(now).flatMap(day => slotsOn(category, service, day, now));
    const struck = new Set(taken);
    const free = all.filter(start => !struck.has(start));
    return free.length > 0 ? free : all;
  });
}

/** Shows the time and the price of a choice, and what happens to the money, before it is made. */
export function ChoiceSheet(props: Props) {
  const {
    booking,
    category,
    way: {pro, newTime},
    onClose,
  } = props;
  const {t, when, explain} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const totalText = useTotalText();
  const [scheduledAt, setScheduledAt] = useState(newTime ? null : booking.scheduledAt);
  const [method, setMethod] = useState(booking.method);
  const free = useFreeTimes(props, now);
  const choose = usePaying('choose');

  const outcome =
    scheduledAt === null
      ? null
      : attempt(() => chosenTerms(category, booking, {pro, scheduledAt}, now));
  const terms = outcome instanceof Refusal ? null : outcome;
  const held = booking.choice ? booking.total : 0;
  const carriesOver = terms?.total === held;
  const toPay = terms && !carriesOver ? terms.total : 0;
  const go = pro === 'same' ? t('status.choice.ask', {name}) : t('status.choice.find');

  const footer = (
    <>
      <Problem text={outcome instanceof Refusal ? explain(outcome) : choose.error} />
      <Button
        label={
          scheduledAt === null
            ? t('status.pickTime')
            : toPay > 0
              ? t('booking.pay', {total: toPay, method: t(`common.method.${method}`)})
              : go
        }
        disabled={!terms}
        busy={choose.busy}
        onPress={() =>
          terms &&
          choose.run({
            bookingId: booking.id,
            pro,
            scheduledAt: terms.scheduledAt,
            total: terms.total,
            method,
          })
        }
      />
    </>
  );

  return (
    <Sheet title={newTime ? t('status.choice.otherTime') : go} onClose={onClose} footer={footer}>
      {newTime && (
        <Loaded from={free} rows={1}>
          {times => (
            <FreeTimes free={times} chosen={scheduledAt} now={now} onPick={setScheduledAt} />
          )}
        </Loaded>
      )}
      {terms && (
        <>
          <Card tone="muted" gap={8}>
            <Fact
              kind="amount"
              label={t('booking.time')}
              value={when.dayAndTime(terms.scheduledAt, now)}
            />
            {totalText(terms) !== totalText(booking) && (
              <Fact
                kind="amount"
                label={t('status.choice.priceBefore')}
                value={totalText(booking)}
              />
            )}
            <Fact kind="total" label={t('booking.total')} value={totalText(terms)} />
          </Card>
          <DroppedAddOns addOns={booking.service.addOns} service={terms.service} />
          <Notice
            bare
            tone="success"
            text={
              held > 0 &&
              t(carriesOver ? 'status.choice.carriesOver' : 'status.choice.goesBack', {
                amount: held,
              })
            }
          />
          {toPay > 0 && <MethodLine method={method} onChange={setMethod} />}
        </>
      )}
    </Sheet>
  );
}
