import {StyleSheet} from 'react-native';
import {referralPath} from '../../../../domain/links';
import {REFERRAL_DISCOUNT} from '../../../../domain/policy';
import {
  Avatar,
  Badge,
  Button,
  Caption,
  Card,
  ListRow,
  Loaded,
  Screen,
  Section,
  ShowMore,
  Text,
  useShare,
} from '../../../components';
import {useCustomer, useDiscounts, useFriends, useUsedDiscounts} from '../../../hooks/useCustomer';
import {mapLoading, together} from '../../../hooks/useLive';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {platform} from '../../../platform/current';
import {ClaimCode} from './ClaimCode';
import {LoyaltyCard} from './LoyaltyCard';

function Discounts() {
  const {t} = useWords();
  const used = useUsedDiscounts();
  const discounts = mapLoading(together(useDiscounts(), used), lists => lists.flat());
  return (
    <Section title={t('rewards.discounts')}>
      <Loaded from={discounts} rows={1}>
        {all => (
          <Card list>
            {all.length === 0 && (
              <ListRow
                light
                icon="ticket-percent-outline"
                tone="muted"
                title={t('rewards.noDiscounts')}
              />
            )}
            {all.map(({id, kind, amount, status}) => {
              const tone = status === 'available' ? 'success' : 'muted';
              return (
                <ListRow
                  key={id + status}
                  icon="ticket-percent-outline"
                  tone={tone}
                  title={t('rewards.off', {amount})}
                  detail={t(`rewards.kind.${kind}`)}
                  trailing={<Badge tone={tone} label={t(`rewards.status.${status}`)} />}
                />
              );
            })}
            <ShowMore onPress={used.loadMore} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

function Friends() {
  const {t} = useWords();
  const {data: friends, loadMore} = useFriends();
  if (!friends?.length) return null;
  return (
    <Section title={t('rewards.friends')}>
      <Card list>
        {friends.map(({id, refereeName, status}) => {
          const name = refereeName || t('rewards.aFriend');
          return (
            <ListRow
              key={id}
              leading={<Avatar name={name} size={36} />}
              title={name}
              detail={t(`rewards.friend.${status}`)}
              trailing={status === 'rewarded' && <Badge tone="success" label="+1" />}
            />
          );
        })}
        <ShowMore onPress={loadMore} />
      </Card>
    </Section>
  );
}

export function RewardsScreen({route}: RouteProps<'Rewards'>) {
  const {t} = useWords();
  const share = useShare();
  const customer = useCustomer();
  const code = customer.data?.referralCode;
  const linked = route.params?.code;
  const amount = REFERRAL_DISCOUNT;
  const footer = code && (
    <Button
      icon="share-variant-outline"
      label={t('rewards.share')}
      onPress={() =>
        share(t('rewards.shareText', {code, amount, link: platform().webUrl + referralPath(code)}))
      }
    />
  );

  return (
    <Screen title={t('rewards.title')} footer={footer}>
      <Loaded from={customer}>
        {() => (
          <>
            {!!linked && <ClaimCode key={linked} linked={linked} />}
            <LoyaltyCard />
            <Card gap={8}>
              <Text kind="strong">{t('rewards.yourCode')}</Text>
              <Card tone="primary">
                <Text selectable kind="title" colour="primary" align="center" style={styles.code}>
                  {code}
                </Text>
              </Card>
              <Caption>{t('rewards.how', {amount})}</Caption>
            </Card>
            <Discounts />
            <Friends />
            {!linked && <ClaimCode />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 3}});
