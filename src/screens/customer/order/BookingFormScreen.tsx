import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {MAX_NOTES_LENGTH} from '../../../../domain/policy';
import {bookableDays} from '../../../../domain/slots';
import {dayOf} from '../../../../domain/time';
import {Caption, Field, Notice, Problem, ScreenBody, Section} from '../../../components';
import {chooseAddress} from '../../../hooks/useAddresses';
import {useOrderCheck} from '../../../hooks/useOrderCheck';
import {useSteady} from '../../../hooks/useSteady';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AddressChoice} from './AddressChoice';
import {OrderStep, PriceFooter, type StepProps} from './OrderStep';
import {DayPicker, SlotGrid} from './TimePicker';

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
  const start = slots.find(slot => slot === draft.scheduledAt) ?? null;

  const pickDay = useSteady((picked: string) => edit({day: picked, scheduledAt: null}));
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
      <Section
        title={t(category.returnHours ? 'booking.pickUpTime' : 'booking.time')}
        aside={<Caption>{t('booking.manilaTime')}</Caption>}
      >
        <SlotGrid
          slots={slots}
          taken={taken}
          chosen={start}
          onPick={scheduledAt => edit({day, scheduledAt})}
        />
        <Notice text={slots.length === 0 && t('booking.noSlots')} />
        <Notice bare text={slots.some(slot => taken?.includes(slot)) && t('booking.struck')} />
      </Section>
      <Section title={t('booking.notes')}>
        <Field
          multiline
          hideLabel
          label={t('booking.notes')}
          placeholder={t('booking.notesExample')}
          limit={MAX_NOTES_LENGTH}
          value={draft.notes}
          onChangeText={notes => edit({notes})}
        />
      </Section>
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
