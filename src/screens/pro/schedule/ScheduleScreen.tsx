import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {dayOfStop, scheduleDays, stopsOn, type Stop} from '../../../../domain/pro/agenda';
import {dayOf, weekdayOf, type Day} from '../../../../domain/time';
import {Button, Chip, EmptyState, Loaded, Screen, Strip} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useOwnProvider, useStops} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed} from '../../../theme';
import {DayPlan} from './DayPlan';

function Agenda({stops}: {stops: Stop[]}) {
  const styles = useStyles();
  const {t, when} = useWords();
  const now = useNow();
  const pro = useOwnProvider().data;
  const [picked, setPicked] = useState<Day>();
  const days = scheduleDays(stops, now);
  const chosen = picked && days.includes(picked) ? picked : dayOf(now);
  const busyDays = stops.map(stop => dayOfStop(stop, now));
  const nextBusy = busyDays.find(day => day > chosen);
  const off = pro && (pro.daysOff.includes(chosen) || !pro.hours[weekdayOf(chosen)]);

  return (
    <>
      <Strip label={t('common.calendar.title')} items={days} chosen={chosen} width={62}>
        {day => {
          const count = busyDays.filter(busy => busy === day).length;
          return (
            <View>
              <Chip
                above={day === dayOf(now) ? when.day(day, now) : when.weekdayShort(day)}
                label={when.dayNumber(day)}
                aria-label={`${when.day(day)} · ${t('pro.jobCount', {count})}`}
                selected={day === chosen}
                onPress={() => setPicked(day)}
                style={styles.day}
              />
              {count > 0 && <View style={styles.dot} />}
            </View>
          );
        }}
      </Strip>
      {busyDays.includes(chosen) ? (
        <DayPlan day={chosen} stops={stopsOn(stops, chosen, now)} />
      ) : (
        <EmptyState
          drawing={off ? 'cup' : 'calendar'}
          title={t(off ? 'pro.schedule.off' : 'pro.schedule.free')}
          body={t(off ? 'pro.schedule.offBody' : 'pro.schedule.freeBody')}
          action={
            nextBusy
              ? {
                  label: t('pro.schedule.next', {day: when.day(nextBusy)}),
                  onPress: () => setPicked(nextBusy),
                }
              : undefined
          }
        />
      )}
    </>
  );
}

export function ScheduleScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Screen
      root
      title={t('pro.tabs.schedule')}
      offlineText={t('pro.offline.saved')}
      aside={
        <Button
          small
          look="tonal"
          icon="clock-outline"
          label={t('pro.hours.title')}
          onPress={() => navigation.navigate('MyHours')}
        />
      }
    >
      <Loaded from={useStops()}>{stops => <Agenda stops={stops} />}</Loaded>
    </Screen>
  );
}

const useStyles = themed(({colours}) => ({
  day: {minWidth: 0, paddingHorizontal: 0, paddingTop: 7, paddingBottom: 14},
  dot: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    width: 6,
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colours.primary,
    pointerEvents: 'none',
  },
}));
