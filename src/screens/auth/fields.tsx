/** The fields that signing in and the account's own screens share. */
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {ContactKind} from '../../../domain/model/contact';
import {MAX_NAME_LENGTH, REFERRAL_DISCOUNT} from '../../../domain/policy';
import {MIN_PASSWORD_LENGTH} from '../../../domain/signIn';
import {Field, IconButton, Text, type FieldProps} from '../../components';
import {useWords} from '../../hooks/useWords';
import {setSignInDraft, useSignInDraft} from '../../store/signInDraft';

type Props = Omit<FieldProps, 'label'>;

export function ContactField({kind, ...field}: Props & {kind: ContactKind}) {
  const {t} = useWords();
  // A pasted or autofilled number brings its own country code.
  const prefix = !/^\W*(\+|63)/.test(field.value) && (
    <Text kind="strong" style={styles.prefix}>
      +63
    </Text>
  );
  return kind === 'phone' ? (
    <Field
      label={t('auth.phone')}
      placeholder="9XX XXX XXXX"
      inputMode="tel"
      autoComplete="tel"
      before={prefix}
      {...field}
    />
  ) : (
    <Field
      label={t('auth.emailAddress')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField({isNew, ...field}: Props & {isNew: boolean}) {
  const {t} = useWords();
  const [shown, setShown] = useState(false);
  return (
    <Field
      label={t(isNew ? 'auth.newPassword' : 'auth.password')}
      hint={isNew ? t('auth.passwordHint', {min: MIN_PASSWORD_LENGTH}) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          bare
          colour="muted"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      }
      {...field}
    />
  );
}

export function NameField(field: Props) {
  const {t} = useWords();
  return (
    <Field
      label={t('auth.name')}
      limit={MAX_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...field}
    />
  );
}

export function ReferralField({onChangeText, ...field}: Omit<Props, 'value'>) {
  const {t} = useWords();
  function type(referralCode: string) {
    setSignInDraft({referralCode});
    onChangeText?.(referralCode);
  }
  return (
    <Field
      label={t('auth.referral.label')}
      hint={t('auth.referral.hint', {amount: REFERRAL_DISCOUNT})}
      autoCapitalize="characters"
      autoCorrect={false}
      value={useSignInDraft(draft => draft.referralCode)}
      onChangeText={type}
      {...field}
    />
  );
}

const styles = StyleSheet.create({prefix: {flexShrink: 0}, eye: {marginRight: -10}});
