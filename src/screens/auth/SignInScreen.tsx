import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {contactKindSchema, type ContactKind} from '../../../domain/model/contact';
import {
  Button,
  Caption,
  Chip,
  ChipGroup,
  Column,
  Footer,
  Link,
  Notice,
  Page,
  Row,
  Skeleton,
  Text,
  useFootRoom,
} from '../../components';
import {useWaysIn} from '../../hooks/useSignIn';
import {useWords} from '../../hooks/useWords';
import type {RouteProps} from '../../navigation/routes';
import {useOnline} from '../../store/connection';
import {awaitsCode, useSignInDraft} from '../../store/signInDraft';
import {GUTTER} from '../../theme';
import {ReferralField} from './fields';
import {Hero} from './Hero';
import {Unanswered} from './Unanswered';
import {useFormInView} from './useFormInView';
import {useEmailForm, usePhoneForm} from './useSignInForms';

function KindChoice({kind, onChange}: {kind: ContactKind; onChange: (kind: ContactKind) => void}) {
  const {t} = useWords();
  return (
    <ChipGroup label={t('auth.title')} columns={2}>
      {contactKindSchema.options.map(each => (
        <Chip
          key={each}
          grow
          label={t(`auth.${each}`)}
          selected={each === kind}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipGroup>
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
  const {t, explain} = useWords();
  const online = useOnline();
  const footRoom = useFootRoom();
  const {data: ways, error, retry} = useWaysIn();
  const [kind, setKind] = useState<ContactKind>('phone');
  const forms = {phone: usePhoneForm(), email: useEmailForm(!!ways?.mail)};
  const form = ways && forms[ways.sms ? kind : 'email'];

  const {scroll, onFormLayout} = useFormInView(!!form?.refused);

  // A phone may have closed the app while its owner was reading the code.
  useEffect(() => {
    if (navigation.isFocused() && awaitsCode()) navigation.navigate('Code');
  }, [navigation]);

  return (
    <Page>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Hero />
        <Column gap={12} style={styles.form} onLayout={onFormLayout}>
          <Text kind="heading" role="heading" aria-level={2}>
            {t('auth.title')}
          </Text>
          <Notice tone="warning" icon="cloud-off-outline" text={!online && t('auth.offline')} />
          {!ways &&
            (error ? (
              <Unanswered action={{error: explain(error), refusal: null}} onRetry={retry} />
            ) : (
              online && <Skeleton rows={2} />
            ))}
          {ways?.sms && <KindChoice kind={kind} onChange={setKind} />}
          {form?.fields}
          <Referral />
        </Column>
        <Column
          gap={4}
          align="center"
          style={{paddingHorizontal: GUTTER, paddingBottom: form ? GUTTER : footRoom}}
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
      {form && <Footer>{form.footer}</Footer>}
    </Page>
  );
}

const styles = StyleSheet.create({page: {flexGrow: 1}, form: {flexGrow: 1, padding: GUTTER}});
