import {useState} from 'react';
import {payoutAccountSchema, type PayoutAccount} from '../../../../domain/model/provider';
import {MAX_NAME_LENGTH} from '../../../../domain/policy';
import {readPayoutAccount, type AccountField} from '../../../../domain/pro/payoutAccount';
import {Chip, ChipGroup, Field, Notice, SaveButton, Sheet} from '../../../components';
import {useSaveSettings} from '../../../hooks/usePro';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {EditorProps} from './useProfileEditors';

const KINDS = payoutAccountSchema.shape.kind.options;

export default function PayoutAccountSheet({pro, open, onClose}: EditorProps) {
  const {t} = useWords();
  const {name} = useUser();
  const [typed, setTyped] = useState<PayoutAccount>(
    pro.payoutAccount ?? {kind: 'gcash', bank: '', holder: name, number: ''},
  );
  const [tried, setTried] = useState(false);
  const save = useSaveSettings(onClose);
  if (!open) return null;

  const {account, wrong} = readPayoutAccount(typed);
  const fieldOf = (field: AccountField, words: AccountField | 'mobile' = field) => ({
    label: t(`pro.account.${words}.label`),
    error: tried && wrong.includes(field) ? t(`pro.account.${words}.wrong`) : null,
    value: typed[field],
    onChangeText: (text: string) => setTyped({...typed, [field]: text}),
  });
  function submit() {
    setTried(true);
    if (wrong.length === 0) void save.run({payoutAccount: account});
  }

  return (
    <Sheet
      title={t('pro.account.title')}
      onClose={onClose}
      footer={<SaveButton progress={save} onPress={submit} />}
    >
      <ChipGroup label={t('pro.account.title')} columns={KINDS.length}>
        {KINDS.map(kind => (
          <Chip
            key={kind}
            grow
            label={t(`pro.account.kind.${kind}`)}
            selected={typed.kind === kind}
            onPress={() => setTyped({...typed, kind})}
          />
        ))}
      </ChipGroup>
      {typed.kind === 'bank' ? (
        <>
          <Field {...fieldOf('bank')} autoCapitalize="words" limit={MAX_NAME_LENGTH} />
          <Field {...fieldOf('number')} inputMode="numeric" />
        </>
      ) : (
        <Field {...fieldOf('number', 'mobile')} inputMode="tel" autoComplete="tel" />
      )}
      <Field {...fieldOf('holder')} autoCapitalize="words" limit={MAX_NAME_LENGTH} />
      <Notice bare icon="lock-outline" text={t('pro.account.private')} />
    </Sheet>
  );
}
