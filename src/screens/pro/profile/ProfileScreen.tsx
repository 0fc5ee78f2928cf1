import {useNavigation} from '@react-navigation/native';
import type {Provider} from '../../../../domain/model/provider';
import {healthState} from '../../../../domain/pro/readiness';
import {
  Avatar,
  Badge,
  Caption,
  Card,
  Column,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../../components';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useNow} from '../../../hooks/useNow';
import {useOwnProvider} from '../../../hooks/usePro';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {platform} from '../../../platform/current';
import {setPreferences, usePreferences} from '../../../store/preferences';
import {HealthWarning} from '../HealthWarning';
import {Availability} from '../jobs/Availability';
import {useProfileEditors} from './useProfileEditors';

const HEALTH_TONES = {
  valid: 'success',
  ending: 'warning',
  lapsed: 'danger',
  missing: 'muted',
} as const;

function StandingBadge({pro}: {pro: Provider}) {
  const {t} = useWords();
  if (pro.verified)
    return <Badge tone="success" icon="check-decagram" label={t('pro.profile.verified')} />;
  return pro.suspended ? (
    <Badge tone="danger" label={t('pro.profile.suspended')} />
  ) : (
    <Badge tone="warning" label={t('pro.availability.unverified.title')} />
  );
}

function OwnDetails({pro}: {pro: Provider}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {name, photo} = useUser();
  const {edit, editors} = useProfileEditors(pro);
  const {payoutAccount: to, ratingCount: count} = pro;
  const rating = `${t('common.stars', {average: pro.ratingAvg.toFixed(1)})} · ${t('pro.ratings', {count})}`;
  return (
    <>
      <Card>
        <Row>
          <Avatar name={name} photo={photo} size={72} />
          <Column grow gap={4} align="flex-start">
            <Text kind="heading">{name}</Text>
            {!!pro.businessName && <Caption>{pro.businessName}</Caption>}
            <StandingBadge pro={pro} />
          </Column>
        </Row>
      </Card>
      <HealthWarning pro={pro} />
      <Card list>
        <ListRow
          icon="account-edit-outline"
          title={t('pro.card.title')}
          detail={t('pro.card.seen')}
          onPress={edit.photo}
        />
        <ListRow
          icon="star-outline"
          title={t('pro.reviews.title')}
          detail={count ? rating : t('pro.reviews.none')}
          onPress={() => navigation.navigate('MyReviews')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('pro.account.title')}
          detail={
            to
              ? t('pro.account.ending', {
                  where: to.bank || t(`pro.account.kind.${to.kind}`),
                  digits: to.number.slice(-4),
                })
              : t('pro.profile.notSet')
          }
          onPress={edit.payout}
        />
        <ListRow
          icon="home-map-marker"
          title={t('pro.home.title')}
          detail={t(pro.homeLat === null ? 'pro.profile.notSet' : 'pro.home.isSet')}
          onPress={edit.home}
        />
        <ListRow
          icon="clock-outline"
          title={t('pro.hours.title')}
          detail={t('pro.hours.covers')}
          onPress={() => navigation.navigate('MyHours')}
        />
      </Card>
      {editors}
    </>
  );
}

/** What only staff can change. */
function Credentials({pro}: {pro: Provider}) {
  const {t, say, when} = useWords();
  const health = healthState(pro, useNow());
  const trades = useCatalogue().data?.filter(({id}) => pro.categoryIds.includes(id));
  const lastDay = pro.healthCheckExpiresAt && when.dateWithYear(pro.healthCheckExpiresAt);
  return (
    <Section title={t('pro.profile.byStaff')}>
      <Card list>
        <ListRow
          icon="shield-check-outline"
          tone={HEALTH_TONES[health]}
          title={t('pro.setUp.health.title')}
          detail={t(`pro.health.${health}`, {day: lastDay})}
        />
        <ListRow
          icon="toolbox-outline"
          tone="muted"
          title={t('pro.setUp.categories.title')}
          detail={
            pro.categoryIds.length > 0
              ? trades?.map(({name}) => say(name)).join(', ')
              : t('pro.profile.notSet')
          }
        />
      </Card>
    </Section>
  );
}

function setChime(on: boolean) {
  setPreferences({muted: !on});
  if (on) platform().chime();
}

export function ProfileScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  const muted = usePreferences(preferences => preferences.muted);
  return (
    <Screen root title={t('pro.tabs.profile')} offlineText={t('pro.offline.saved')}>
      <Loaded from={useOwnProvider()}>
        {pro => (
          <>
            <OwnDetails pro={pro} />
            <Availability pro={pro} />
            <Credentials pro={pro} />
          </>
        )}
      </Loaded>
      <Card list>
        <SwitchRow
          icon={muted ? 'volume-off' : 'volume-high'}
          title={t('pro.profile.chime')}
          detail={t('pro.profile.chimeWhen')}
          checked={!muted}
          onChange={setChime}
        />
        <ListRow
          icon="cog-outline"
          title={t('pro.profile.settings')}
          detail={t('pro.profile.settingsCovers')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Screen>
  );
}
