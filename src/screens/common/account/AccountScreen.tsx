import {useNavigation, useRoute} from '@react-navigation/native';
import {LANGUAGES} from '../../../../domain/language';
import {contactText} from '../../../../domain/model/contact';
import {Badge, Card, Chip, ChipGroup, ListRow, Screen, Section} from '../../../components';
import {useWaysIn} from '../../../hooks/useSignIn';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {setPreferences, usePreferences} from '../../../store/preferences';
import {ProfileCard} from './ProfileCard';
import {SignOutRow} from './SignOutRow';

function CustomerRows() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  return (
    <Card list>
      <ListRow
        icon="map-marker-outline"
        title={t('account.addresses')}
        onPress={() => navigate('Addresses')}
      />
      <ListRow
        icon="gift-outline"
        title={t('rewards.title')}
        detail={t('account.rewards')}
        onPress={() => navigate('Rewards')}
      />
      <ListRow
        icon="account-cancel-outline"
        title={t('rewards.blocked.title')}
        onPress={() => navigate('BlockedPros')}
      />
    </Card>
  );
}

/** Each change is proved by a code, so it isn't offered where that code can't be sent. */
function SignInRows() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {phone, email, emailProved} = useUser();
  const {sms = true, mail = true} = useWaysIn().data ?? {};
  return (
    <Section title={t('account.signingIn')}>
      <Card list>
        {(sms || !!phone) && (
          <ListRow
            icon="cellphone"
            title={t('auth.phone')}
            detail={phone ? contactText(phone) : t('account.notAdded')}
            onPress={sms ? () => navigate('ChangePhone') : undefined}
          />
        )}
        {(mail || !!email) && (
          <ListRow
            icon="email-outline"
            title={t('auth.email')}
            detail={email ?? t('account.notAdded')}
            trailing={
              mail && email && !emailProved ? (
                <Badge tone="warning" label={t('account.confirm')} />
              ) : undefined
            }
            onPress={mail ? () => navigate('ChangeEmail') : undefined}
          />
        )}
        {mail && !!email && (
          <ListRow
            icon="lock-outline"
            title={t('auth.password')}
            onPress={() => navigate('ChangePassword')}
          />
        )}
      </Card>
    </Section>
  );
}

function Preferences() {
  const {t} = useWords();
  const chosen = usePreferences();
  return (
    <>
      <Section title={t('account.language')}>
        <ChipGroup label={t('account.language')} columns={2}>
          {LANGUAGES.map(language => (
            <Chip
              key={language}
              grow
              label={t(`account.languages.${language}`)}
              selected={language === chosen.language}
              onPress={() => setPreferences({language})}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('account.theme')}>
        <ChipGroup label={t('account.theme')} columns={3}>
          {(['system', 'light', 'dark'] as const).map(appearance => (
            <Chip
              key={appearance}
              grow
              label={t(`account.themes.${appearance}`)}
              selected={appearance === chosen.appearance}
              onPress={() => setPreferences({appearance})}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}

const PAGES = [
  ['Help', 'help-circle-outline'],
  ['Terms', 'file-document-outline'],
  ['Privacy', 'shield-lock-outline'],
  ['Credits', 'heart-outline'],
] as const;

/** The customer's Account tab, and the Settings that pros and staff open. */
export function AccountScreen() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {role} = useUser();
  const isTab = useRoute().name !== 'Settings';

  return (
    <Screen root={isTab} title={t(isTab ? 'booking.tabs.account' : 'account.settings')}>
      {role !== 'pro' && <ProfileCard />}
      {role === 'customer' && <CustomerRows />}
      <SignInRows />
      <Preferences />
      <Section title={t('account.about')}>
        <Card list>
          {PAGES.map(([page, icon]) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`account.pages.${page}`)}
              onPress={() => navigate(page)}
            />
          ))}
        </Card>
      </Section>
      <Card list>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('account.delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
