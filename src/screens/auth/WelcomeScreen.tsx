import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {REFERRAL_DISCOUNT} from '../../../domain/policy';
import {Button, Column, Drawing, Page, showToast, Text} from '../../components';
import {useWelcome} from '../../hooks/useProfile';
import {useUser} from '../../hooks/useUser';
import {useWords} from '../../hooks/useWords';
import {signOut} from '../../store/session';
import {useSignInDraft} from '../../store/signInDraft';
import {GUTTER} from '../../theme';
import {NameField, ReferralField} from './fields';

export function WelcomeScreen() {
  const {t} = useWords();
  const {role} = useUser();
  const [name, setName] = useState('');
  const code = useSignInDraft(draft => (role === 'customer' ? draft.referralCode : ''));
  const {save, claim, finish} = useWelcome(() =>
    showToast({title: t('rewards.banner', {amount: REFERRAL_DISCOUNT})}),
  );
  const go = () => finish(name, code);

  return (
    <Page>
      <SafeAreaView style={styles.page}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column gap={8} align="center">
            <Drawing name="logo" size={72} />
            <Text kind="title" align="center" role="heading" aria-level={1}>
              {t('auth.welcome.title')}
            </Text>
            <Text colour="muted" align="center">
              {t(`auth.welcome.${role}`)}
            </Text>
          </Column>
          <NameField
            autoFocus
            value={name}
            error={save.error}
            onChange={save.clear}
            onChangeText={setName}
            onSubmitEditing={go}
          />
          {role === 'customer' && (
            <ReferralField error={claim.error} onChangeText={claim.clear} onSubmitEditing={go} />
          )}
        </ScrollView>
        <Column gap={4} style={styles.footer}>
          <Button label={t('auth.continue')} busy={save.busy || claim.busy} onPress={go} />
          {claim.error ? (
            <Button
              look="plain"
              label={t('auth.welcome.skipCode')}
              onPress={() => finish(name, '')}
            />
          ) : (
            <Button look="plain" label={t('common.otherAccount')} onPress={signOut} />
          )}
        </Column>
      </SafeAreaView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {gap: 20, padding: GUTTER, paddingTop: 48},
  footer: {paddingHorizontal: GUTTER, paddingVertical: 8},
});
