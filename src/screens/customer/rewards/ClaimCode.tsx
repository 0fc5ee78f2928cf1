import {useState} from 'react';
import {REFERRAL_DISCOUNT} from '../../../../domain/policy';
import {Button, Card, Field, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';

export function ClaimCode({linked = ''}: {linked?: string}) {
  const {t} = useWords();
  const [code, setCode] = useState(linked);
  const claim = useCall('rewards', 'claimReferral', () => {
    setCode('');
    showToast({title: t('rewards.banner', {amount: REFERRAL_DISCOUNT})});
  });
  const apply = () => claim.run({code});
  function type(text: string) {
    setCode(text);
    claim.clear();
  }
  return (
    <Card>
      <Field
        label={t('rewards.claim.label')}
        hint={t('rewards.claim.hint', {amount: REFERRAL_DISCOUNT})}
        autoCapitalize="characters"
        autoCorrect={false}
        value={code}
        error={claim.error}
        onChangeText={type}
        onSubmitEditing={apply}
      />
      {!!code.trim() && (
        <Button
          small
          look="tonal"
          label={t('rewards.claim.apply')}
          busy={claim.busy}
          onPress={apply}
        />
      )}
    </Card>
  );
}
