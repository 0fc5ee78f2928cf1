import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import type {Address} from '../../../../domain/model/address';
import {MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_REASON_LENGTH} from '../../../../domain/policy';
import {Button, Field, fits, Link, Notice, Problem, Screen, Section} from '../../../components';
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

const MAP_STILL_SHOWN = 160;

interface Props {
  title: string;
  address?: Address;
  saved: Address[];
}

export function AddressForm({title, address, saved}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [tried, setTried] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const cityAt = useRef(0);
  const editor = useAddressDraft({
    address,
    firstLabel: saved.length === 0 ? t('address.label.home') : '',
    onSaved: () => navigation.isFocused() && navigation.goBack(),
    onIncomplete: () => setTried(true),
  });
  const {draft, edit, discard, save} = editor;
  const unanswered = editor.verdict.fault === 'unanswered';
  const obstacle = tried && obstacleOf(editor);

  function submit() {
    if (unanswered) scroll.current?.scrollTo({y: cityAt.current - MAP_STILL_SHOWN});
    void save.run();
  }

  const footer = (
    <>
      <Notice bare text={unanswered && !tried && t('address.obstacle.unanswered')} />
      <Problem text={save.error ?? (obstacle && t(`address.obstacle.${obstacle}`))} />
      <Button label={t('address.save')} busy={save.busy} onPress={submit} />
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
      scrollRef={scroll}
      footer={footer}
    >
      <AddressText editor={editor} tried={tried} />
      <AddressPin editor={editor} />
      <CityChoice
        editor={editor}
        onLayout={({nativeEvent}) => void (cityAt.current = nativeEvent.layout.y)}
      />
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
