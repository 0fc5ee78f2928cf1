import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useDeferredValue, useState} from 'react';
import {MAX_NOTES_LENGTH} from '../../../../domain/policy';
import {bookableDays} from '../../../../domain/slots';
import {dayOf} from '../../../../domain/time';
import {Field, Notice, Problem, ScreenBody, Section} from '../../../components';
import {chooseAddress} from '../../../hooks/useAddresses';
import type {Order} from '../../../hooks/useDraft';
import {useOrderCheck} from '../../../hooks/useOrderCheck';
import {useSteady} from '../../../hooks/useSteady';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AddressChoice} from './AddressChoice';
import {OrderStep, PriceFooter, type StepProps} from './OrderStep';
import {DayPicker, Times} from './TimePicker';

const Notes = memo(function Notes({notes, edit}: {notes: string; edit: Order['edit']}) {
  const {t} = useWords();
  return (
    <Section title={t('booking.notes')}>
      <Field
        multiline
        hideLabel
        label={t('booking.notes')}
        placeholder={t('booking.notesExample')}
        limit={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={text => edit({notes: text})}
      />
    </Section>
  );
});

function BookingForm({order}: StepProps) {
  const {category, service, draft, now, edit} = order;
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const {address, slotsOf, taken, leadLimit, fault} = useOrderCheck(order);

  const days = bookableDays(now);
  const isOff = useCallback((each: string) => slotsOf(each).length === 0, [slotsOf]);
  // Today costs extra for a same-day visit, so it is never preselected.
  const suits = (each: string) =>
    !(order.sameDayOffer === 'visit' && each === dayOf(now)) && !isOff(each);
  const day =
    days.find(each => each === draft.day && !isOff(each)) ?? days.find(suits) ?? dayOf(now);
  const slots = slotsOf(day);
  // The tapped day lights up first, and its times follow.
  const shownSlots = useDeferredValue(slots);
  const start = slots.find(slot => slot === draft.scheduledAt) ?? null;

  const pickDay = useSteady((picked: string) => edit({day: picked, scheduledAt: null}));
  const pickTime = useSteady((scheduledAt: number) => edit({day: dayOf(scheduledAt), scheduledAt}));
  const chooseAnother = useSteady((addressId: string) => {
    chooseAddress(addressId);
    edit({});
  });

  const footer = (
    <>
      <Problem text={fault && (tried || !fault.missing) && fault.text} />
      <PriceFooter
        order={order}
        caption={start ? when.dayAndTime(start, now) : say(service.name)}
        label={t('booking.review')}
        onPress={() =>
          fault ? setTried(true) : navigation.navigate('Review', {categoryId: category.id})
        }
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <AddressChoice chosen={address} onChoose={chooseAnother} />
      <DayPicker day={day} now={now} isOff={isOff} onPick={pickDay} />
      <Notice text={leadLimit && say(leadLimit)} />
      {order.sameDay && order.sameDayOffer === 'visit' && (
        <Notice
          tone="success"
          icon="lightning-bolt"
          text={t('booking.sameDay.today', {surcharge: service.sameDaySurcharge})}
        />
      )}
      <Times
        title={t(category.returnHours ? 'booking.pickUpTime' : 'booking.time')}
        slots={shownSlots}
        taken={taken}
        chosen={start}
        onPick={pickTime}
      />
      <Notes notes={draft.notes} edit={edit} />
    </ScreenBody>
  );
}

export const BookingFormScreen = ({route}: RouteProps<'BookingForm'>) => (
  <OrderStep
    {...route.params}
    number={2}
    title={useWords().t('booking.whereWhen')}
    Step={BookingForm}
  />
);
