import {useState} from 'react';
import {MAX_COMMISSION, parseCommission} from '../../../../domain/console/figures';
import {formatPesos} from '../../../../domain/money';
import {payoutOf} from '../../../../domain/pricing';
import {Fact, Field, Loaded, Notice, SaveButton, showToast, Text} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useCommission} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import {Pane, Part} from '../shell/Pane';

const EXAMPLE_PRICE = 1000_00;

export function CommissionPane() {
  const {t} = useWords();
  const stored = useCommission();
  const [typed, setTyped] = useState<string | null>(null);
  const [checked, setChecked] = useState(false);
  const save = useCall('staff', 'setCommission', () => {
    showToast({title: t('common.saved')});
    setTyped(null);
  });
  const text = typed ?? String(stored.data ?? '');
  const percent = parseCommission(text);
  const payout = percent === null ? null : payoutOf(EXAMPLE_PRICE, percent);

  function submit() {
    setChecked(true);
    if (percent !== null) void save.run({commissionPercent: percent});
  }

  const footer = stored.data !== undefined && <SaveButton progress={save} onPress={submit} />;

  return (
    <Pane title={t('staff.settings.Commission.title')} footer={footer}>
      <Loaded from={stored} rows={1}>
        {() => (
          <>
            <Field
              label={t('staff.commission.field')}
              inputMode="decimal"
              after={<Text kind="strong">%</Text>}
              value={text}
              onChangeText={setTyped}
              error={
                checked && percent === null
                  ? t('staff.commission.range', {max: MAX_COMMISSION})
                  : null
              }
            />
            <Notice text={t('staff.commission.note')} />
            {payout !== null && (
              <Part title={t('staff.commission.example', {price: EXAMPLE_PRICE})}>
                <Fact kind="amount" label={t('staff.money.proEarns')} value={formatPesos(payout)} />
                <Fact
                  kind="amount"
                  label={t('staff.commission.kept')}
                  value={formatPesos(EXAMPLE_PRICE - payout)}
                />
              </Part>
            )}
          </>
        )}
      </Loaded>
    </Pane>
  );
}
