import {useState} from 'react';
import {Platform, ScrollView, type TextInputKeyPressEvent} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '../../../../domain/policy';
import {
  Chip,
  Column,
  Field,
  fits,
  IconButton,
  PhotoPickerSheet,
  Problem,
  Row,
} from '../../../components';
import {useChatDraft} from '../../../hooks/useChat';
import {useOutbox} from '../../../hooks/useOutbox';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {Photo} from '../../../platform/types';
import {GUTTER, RADIUS, themed} from '../../../theme';

const ONE_LINE = 50;
const FIVE_LINES = 138;
/** Given a height, iOS would stop reporting how tall the text is. */
const GROWS_BY_ITSELF = Platform.OS !== 'web';

export function Composer({bookingId, providerId}: {bookingId: string; providerId: string}) {
  const styles = useStyles();
  const {t, explain} = useWords();
  const side = useUser().id === providerId ? 'pro' : 'customer';
  const outbox = useOutbox(state => state.outbox);
  const [draft, setDraft] = useChatDraft(bookingId);
  const [height, setHeight] = useState(ONE_LINE);
  const [picking, setPicking] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const tooLong = !fits(draft, MAX_MESSAGE_LENGTH);

  function send(text: string, photo: Photo | null = null, onRefused?: () => void) {
    setError(null);
    outbox?.send({bookingId, providerId, text, photo}).catch(refusal => {
      setError(refusal);
      onRefused?.();
    });
  }

  function sendDraft() {
    if (!draft.trim() || tooLong) return;
    setDraft('');
    setHeight(ONE_LINE);
    send(draft.trim(), null, () => setDraft(draft));
  }

  /** On a keyboard that has Shift, Enter sends and Shift-Enter breaks the line. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const press: {key: string; shiftKey?: boolean; isComposing?: boolean} = event.nativeEvent;
    if (press.key !== 'Enter' || press.shiftKey !== false || press.isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <>
      <Problem text={!!error && explain(error)} />
      {!draft && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.replies}
          contentContainerStyle={styles.repliesContent}
        >
          {Object.values(t(`chat.quick.${side}`, {returnObjects: true})).map(reply => (
            <Chip key={reply} label={reply} onPress={() => send(reply)} />
          ))}
        </ScrollView>
      )}
      <Problem text={tooLong && t('common.overLimit', {max: MAX_MESSAGE_LENGTH})} />
      <Row gap={8} align="flex-end">
        <IconButton
          bare
          icon="camera-outline"
          colour="primary"
          label={t('common.photo.add')}
          onPress={() => setPicking(true)}
          style={styles.camera}
        />
        <Column grow>
          <Field
            multiline
            scrollEnabled
            hideLabel
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft}
            onChangeText={setDraft}
            onKeyPress={sendOnEnter}
            onContentSizeChange={({nativeEvent}) => setHeight(nativeEvent.contentSize.height)}
            style={[styles.input, !GROWS_BY_ITSELF && {height: draft ? height : ONE_LINE}]}
          />
        </Column>
        <IconButton
          bare
          icon="send"
          colour="onPrimary"
          label={t('common.send')}
          onPress={sendDraft}
          style={styles.send}
        />
      </Row>
      {picking && (
        <PhotoPickerSheet onPicked={photo => send('', photo)} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const useStyles = themed(({colours}) => ({
  replies: {marginHorizontal: -GUTTER},
  repliesContent: {gap: 8, paddingHorizontal: GUTTER},
  camera: {height: 52, marginLeft: -8, marginRight: -4},
  input: {minHeight: ONE_LINE, maxHeight: FIVE_LINES, lineHeight: 22},
  send: {width: 52, height: 52, borderRadius: RADIUS.button, backgroundColor: colours.primary},
}));
