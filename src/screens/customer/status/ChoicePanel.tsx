import {useState} from 'react';
import {canKeepTime, chosenTerms} from '../../../../domain/lifecycle/terms';
import {canBeAsked} from '../../../../domain/matching';
import type {Booking} from '../../../../domain/model/booking';
import type {Category} from '../../../../domain/model/catalogue';
import {attempt, Refusal} from '../../../../domain/refusal';
import {Button, Card, IconDisc, ListRow, Loaded, ProAvatar} from '../../../components';
import {useAnswer} from '../../../hooks/useAction';
import {useCategory} from '../../../hooks/useCatalogue';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {ChoiceSheet, useTotalText, type Way} from './ChoiceSheet';
import {Hero, useProName} from './Headline';
import {Refunds} from './Receipt';

interface Props {
  booking: Booking;
  onWay: (way: Way) => void;
}

function SamePro({booking, providerId, onWay}: Props & {providerId: string}) {
  const {t} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const price = useTotalText()(booking);
  const standing =
    useAnswer('bookings', 'proTimes', {bookingId: booking.id}).data?.standing ?? 'open';
  const lastOffer = booking.timeline.findLast(({type}) => type.startsWith('offer'));
  return (
    <Card gap={8}>
      <ListRow
        leading={<ProAvatar id={providerId} name={name} size={44} />}
        title={t('status.choice.samePro', {name})}
        detail={
          canBeAsked(standing)
            ? t('status.choice.samePrice', {price})
            : t(`rebook.cannot.${standing}`, {name})
        }
      />
      {canBeAsked(standing) && (
        <>
          {lastOffer?.type === 'offerExpired' && canKeepTime(booking, now) && (
            <Button
              small
              look="tonal"
              label={t('status.choice.askAgain', {name})}
              onPress={() => onWay({pro: 'same', newTime: false})}
            />
          )}
          <Button
            small
            look="tonal"
            label={t('status.choice.seeTimes', {name})}
            onPress={() => onWay({pro: 'same', newTime: true})}
          />
        </>
      )}
    </Card>
  );
}

function AnyPro({booking, category, onWay}: Props & {category: Category}) {
  const {t} = useWords();
  const now = useNow();
  const totalText = useTotalText();
  const terms = attempt(() =>
    chosenTerms(category, booking, {pro: 'any', scheduledAt: booking.scheduledAt}, now),
  );

  if (!booking.askedFor || terms instanceof Refusal) {
    return (
      <Button
        label={t(booking.askedFor ? 'status.choice.otherProAndTime' : 'status.choice.otherTime')}
        onPress={() => onWay({pro: 'any', newTime: true})}
      />
    );
  }
  return (
    <Card gap={8}>
      <ListRow
        leading={<IconDisc name="account-search-outline" size={44} />}
        title={t('status.choice.anyPro')}
        detail={t('status.choice.todaysPrice', {price: totalText(terms)})}
      />
      <Button label={t('rebook.findAnother')} onPress={() => onWay({pro: 'any', newTime: false})} />
    </Card>
  );
}

/** The ways on from a booking that has no pro. Nothing happens until the customer picks one. */
export function ChoicePanel({booking}: {booking: Booking}) {
  const {t, when} = useWords();
  const name = useProName(booking);
  const [way, setWay] = useState<Way | null>(null);
  const {choice, askedFor, total} = booking;

  const title =
    choice && askedFor
      ? t(`status.choice.${choice.reason}`, {name})
      : t(choice ? 'status.headline.choosing' : 'status.headline.unmatched');
  const body = choice
    ? t(total > 0 ? 'status.choice.paidUntil' : 'status.choice.until', {
        time: when.time(choice.deadline),
        total,
        method: t(`common.method.${booking.method}`),
      })
    : t('status.choice.unmatched');

  return (
    <>
      <Hero
        picture={<IconDisc name="calendar-remove-outline" tone="warning" size={76} />}
        title={title}
        body={body}
      />
      <Refunds booking={booking} />
      <Loaded from={useCategory(booking.service.categoryId)} rows={1}>
        {category =>
          category && (
            <>
              {askedFor && <SamePro booking={booking} providerId={askedFor.id} onWay={setWay} />}
              <AnyPro booking={booking} category={category} onWay={setWay} />
              {way && (
                <ChoiceSheet
                  booking={booking}
                  category={category}
                  way={way}
                  onClose={() => setWay(null)}
                />
              )}
            </>
          )
        }
      </Loaded>
    </>
  );
}
