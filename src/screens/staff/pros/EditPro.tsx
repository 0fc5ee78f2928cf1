import {useState} from 'react';
import {readHealthDate} from '../../../../domain/console/healthDate';
import type {Provider} from '../../../../domain/model/provider';
import {attempt, Refusal} from '../../../../domain/refusal';
import {Field, Link, SaveButton, Sheet, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {WorkFields, type Work} from './WorkFields';

/** It sends only the fields that were touched, so a colleague's change to another one stands. */
export function EditProLink({pro, now}: {pro: Provider; now: number}) {
  const {t, when, explain} = useWords();
  const [open, setOpen] = useState(false);
  const [checked, setChecked] = useState(false);
  const [edits, setEdits] = useState<Partial<Work & {healthDate: string}>>({});
  const save = useCall('staff', 'editPro', () => {
    showToast({title: t('common.saved')});
    setOpen(false);
    setChecked(false);
    setEdits({});
  });
  const dateText =
    edits.healthDate ??
    (pro.healthCheckExpiresAt ? when.dateWithYear(pro.healthCheckExpiresAt) : '');
  const date = dateText.trim() ? attempt(() => readHealthDate(dateText, now)) : null;

  function submit() {
    setChecked(true);
    if (!(date instanceof Refusal)) void save.run({providerId: pro.id, ...edits});
  }

  const footer = <SaveButton progress={save} onPress={submit} />;

  return (
    <>
      <Link label={t('common.edit')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={pro.name || t('staff.unnamed')}
          onClose={() => setOpen(false)}
          footer={footer}
        >
          <Field
            label={t('staff.health.field')}
            autoCorrect={false}
            value={dateText}
            onChangeText={healthDate => setEdits({...edits, healthDate})}
            hint={
              typeof date === 'string'
                ? t('staff.health.readAs', {
                    date: `${when.weekday(date)}, ${when.dateWithYear(date)}`,
                  })
                : t('staff.health.hint')
            }
            error={checked && date instanceof Refusal ? explain(date) : null}
          />
          <WorkFields work={{...pro, ...edits}} onChange={part => setEdits({...edits, ...part})} />
        </Sheet>
      )}
    </>
  );
}
