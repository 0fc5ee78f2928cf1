import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Address} from '../../../../domain/model/address';
import {MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_REASON_LENGTH} from '../../../../domain/policy';
import {Button, Field, fits, Link, Problem, Screen, Section} from '../../../components';
import {useAddressDraft, type AddressEditor} from '../../../hooks/useAddressDraft';
import {useWords} from '../../../hooks/useWords';
import {AddressPin, CityChoice} from './AddressPin';
import {AddressText} from './AddressText';
import {LabelChoice} from './LabelChoice';

/** The first thing in the way of saving. It is said by the button, since its field may be out of sight. */
function obstacleOf({draft, search, verdict: {fault}}: AddressEditor) {
  if (fault === 'outside' || fault === 'elsewhere' || search.data?.verdict === 'outside')
    return 'outside';
  if (!draft.text.trim()) return 'text';
  const short =
    fits(draft.text, MAX_ADDRESS_LENGTH) &&
    fits(draft.notes, MAX_REASON_LENGTH) &&
    fits(draft.label, MAX_LABEL_LENGTH);
  return short ? fault : 'tooLong';
}

interface Props {
  title: string;
  address?: Address;
  saved: Address[];
}

export function AddressForm({title, address, saved}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const editor = useAddressDraft({
    address,
    firstLabel: saved.length === 0 ? t('address.label.home') : '',
    onSaved: () => navigation.isFocused() && navigation.goBack(),
    onIncomplete: () => setTried(true),
  });
  const {draft, edit, discard, save} = editor;
  const obstacle = tried && obstacleOf(editor);

  const footer = (
    <>
      <Problem text={save.error ?? (obstacle && t(`address.obstacle.${obstacle}`))} />
      <Button label={t('address.save')} busy={save.busy} onPress={save.run} />
    </>
  );

  function startOver() {
    discard?.();
    setTried(false);
  }

  return (
    <Screen
      title={title}
      aside={discard && <Link colour="text" label={t('address.reset')} onPress={startOver} />}
      offlineText={t('address.offline')}
      footer={footer}
    >
      <AddressText editor={editor} tried={tried} />
      <AddressPin editor={editor} />
      <CityChoice editor={editor} />
      <Section title={t('address.notes.title')}>
        <Field
          multiline
          hideLabel
          label={t('address.notes.title')}
          placeholder={t('address.notes.example')}
          limit={MAX_REASON_LENGTH}
          value={draft.notes}
          onChangeText={notes => edit({notes})}
        />
      </Section>
      <LabelChoice label={draft.label} onChange={label => edit({label})} />
    </Screen>
  );
}
