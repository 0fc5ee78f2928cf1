import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contactKindSchema, type ContactKind} from '../../../domain/model/contact';
import {
  Button,
  Caption,
  Chip,
  ChipGroup,
  Column,
  Link,
  Notice,
  Page,
  Row,
  Skeleton,
  Text,
} from '../../components';
import {useWaysIn} from '../../hooks/useSignIn';
import {useWords} from '../../hooks/useWords';
import type {RouteProps} from '../../navigation/routes';
import {useOnline} from '../../store/connection';
import {useSignInDraft} from '../../store/signInDraft';
import {GUTTER} from '../../theme';
import {ReferralField} from './fields';
import {Hero} from './Hero';
import {EmailForm, PhoneForm} from './SignInForms';
import {Unanswered} from './Unanswered';

function WaysIn() {
  const {t, explain} = useWords();
  const online = useOnline();
  const {data: ways, error, retry} = useWaysIn();
  const [kind, setKind] = useState<ContactKind>('phone');
  const [phone, setPhone] = useState('');
  const [email, setEmail] = useState('');

  if (!ways && error)
    return <Unanswered action={{error: explain(error), refusal: null}} onRetry={retry} />;
  if (!ways) return online && <Skeleton rows={2} />;
  return (
    <>
      {ways.sms && (
        <ChipGroup label={t('auth.title')} columns={2}>
          {contactKindSchema.options.map(each => (
            <Chip
              key={each}
              grow
              label={t(`auth.${each}`)}
              selected={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </ChipGroup>
      )}
      {ways.sms && kind === 'phone' ? (
        <PhoneForm value={phone} onChange={setPhone} />
      ) : (
        <EmailForm value={email} onChange={setEmail} canMail={ways.mail} />
      )}
    </>
  );
}

function Referral() {
  const {t} = useWords();
  const hasCode = useSignInDraft(draft => draft.referralCode !== '');
  const [opened, setOpened] = useState(false);
  const open = () => setOpened(true);
  return opened || hasCode ? (
    <ReferralField autoFocus={opened} onChangeText={open} />
  ) : (
    <Button
      look="plain"
      icon="ticket-percent-outline"
      label={t('auth.referral.open')}
      onPress={open}
    />
  );
}

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {t} = useWords();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();

  return (
    <Page>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Hero />
        <Column gap={12} style={styles.form}>
          <Text kind="heading" role="heading" aria-level={2}>
            {t('auth.title')}
          </Text>
          <Notice tone="warning" icon="cloud-off-outline" text={!online && t('auth.offline')} />
          <WaysIn />
          <Referral />
        </Column>
        <Column
          gap={4}
          align="center"
          style={{paddingBottom: bottom + GUTTER, paddingHorizontal: GUTTER}}
        >
          <Caption align="center">{t('auth.agree')}</Caption>
          <Row gap={20}>
            <Link label={t('account.pages.Terms')} onPress={() => navigation.navigate('Terms')} />
            <Link
              label={t('account.pages.Privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </Column>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({page: {flexGrow: 1}, form: {flexGrow: 1, padding: GUTTER}});
