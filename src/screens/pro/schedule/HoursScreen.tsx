import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Provider, Shift} from '../../../../domain/model/provider';
import {dayOf, daysFrom, weekOf, type Day} from '../../../../domain/time';
import {
  Caption,
  Card,
  Chip,
  ChipGroup,
  Link,
  ListRow,
  Loaded,
  Notice,
  Problem,
  Screen,
  Section,
} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useOwnProvider, useSaveSettings} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {TapGuard} from '../TapGuard';
import {DaysOffSheet} from './DaysOffSheet';
import {JobsStay} from './JobsStay';
import {kindOfShift, ShiftSheet} from './ShiftSheet';

const DISTANCES = [3, 5, 10, 15, 25];

function TravelDistance({pro}: {pro: Provider}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const save = useSaveSettings();
  const choices = [...new Set([...DISTANCES, pro.travelKm, null])].sort(
    (a, b) => (a ?? Infinity) - (b ?? Infinity),
  );
  return (
    <Section
      title={t('pro.hours.travel')}
      aside={save.busy && <Caption>{t('pro.saving')}</Caption>}
    >
      <ChipGroup label={t('pro.hours.travel')} columns={3}>
        {choices.map(travelKm => (
          <Chip
            key={String(travelKm)}
            grow
            label={travelKm ? t('pro.hours.km', {km: travelKm}) : t('pro.hours.anywhere')}
            selected={travelKm === pro.travelKm}
            onPress={() => save.run({travelKm})}
          />
        ))}
      </ChipGroup>
      <Problem text={save.error} />
      <Notice tone="warning" text={pro.homeLat === null && t('pro.hours.needsPin')}>
        <Link
          colour="warning"
          label={t('pro.hours.setPin')}
          onPress={() => navigation.navigate('MyHomePin')}
        />
      </Notice>
    </Section>
  );
}

function Hours({pro}: {pro: Provider}) {
  const words = useWords();
  const {t, when} = words;
  const today = dayOf(useNow());
  const [editing, setEditing] = useState<Day | null>(null);
  const [choosingDays, setChoosingDays] = useState(false);
  const daysOff = pro.daysOff.filter(day => day >= today);

  function shiftText(shift: Shift | null = null) {
    const kind = kindOfShift(shift);
    return shift && kind === 'part'
      ? t('common.span', {from: words.when.clock(shift.from), to: words.when.clock(shift.to)})
      : t(`pro.hours.kind.${kind}`);
  }

  return (
    <>
      <JobsStay pro={pro} />
      <Section title={t('pro.hours.weekly')}>
        <Card list>
          {daysFrom(weekOf(today), 7).map((day, weekday) => (
            <ListRow
              key={day}
              title={when.weekday(day)}
              detail={shiftText(pro.hours[weekday])}
              onPress={() => setEditing(day)}
            />
          ))}
        </Card>
      </Section>
      <Card list>
        <ListRow
          icon="calendar-remove-outline"
          title={t('pro.hours.daysOff')}
          detail={daysOff.map(when.date).join(', ') || t('pro.hours.noDaysOff')}
          onPress={() => setChoosingDays(true)}
        />
      </Card>
      {/* These chips save at once, and lie under each sheet's Save. */}
      <TapGuard key={`${editing} ${choosingDays}`}>
        <TravelDistance pro={pro} />
      </TapGuard>
      {editing !== null && <ShiftSheet pro={pro} day={editing} onClose={() => setEditing(null)} />}
      {choosingDays && (
        <DaysOffSheet
          pro={{...pro, daysOff}}
          today={today}
          onClose={() => setChoosingDays(false)}
        />
      )}
    </>
  );
}

export function HoursScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('pro.hours.title')} offlineText={t('pro.offline.saved')}>
      <Loaded from={useOwnProvider()}>{pro => <Hours pro={pro} />}</Loaded>
    </Screen>
  );
}
