import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastShowParams} from 'react-native-toast-message';
import {useSpoken} from '../hooks/useSpoken';
import {useWords} from '../hooks/useWords';
import {platform} from '../platform/current';
import {COLUMN, GUTTER, themed, type Tone} from '../theme';
import {Card} from './Card';
import type {IconName} from './Icon';
import {ListRow} from './Rows';

interface Message {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export const showToast = (message: Message): void =>
  Toast.show({type: 'card', props: message, visibilityTime: message.onPress ? 6000 : 3000});

function ToastCard({title, body, icon = 'check', tone = 'success', onPress}: Message) {
  const styles = useStyles();
  useSpoken([title, body].filter(Boolean).join('. '));
  function open() {
    Toast.hide();
    onPress?.();
  }
  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      <Card list onPress={open} style={styles.card}>
        <ListRow icon={icon} tone={tone} title={title} detail={body} />
      </Card>
    </View>
  );
}

const config: ToastConfig = {card: ({props, isVisible}) => isVisible && <ToastCard {...props} />};

/**
 * Toasts sit under the header, so that they never cover Back. The app and each modal have their
 * own place for them, and a modal that closes hands its toast on to the place below.
 */
export function Toasts() {
  const showing = useRef<ToastShowParams>(undefined);
  useEffect(() => () => showing.current && Toast.show(showing.current), []);
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + 64}
      onShow={toast => (showing.current = toast)}
      onHide={() => (showing.current = undefined)}
    />
  );
}

/** Opens the share sheet, or copies where there is none and says so. */
export function useShare(): (text: string) => Promise<void> {
  const {t} = useWords();
  return async text => {
    if ((await platform().share(text)) === 'copied') showToast({title: t('common.copied')});
  };
}

const useStyles = themed(({colours, raisedShadow}) => ({
  frame: {width: '100%', maxWidth: COLUMN, paddingHorizontal: GUTTER},
  card: {borderColor: colours.line, boxShadow: raisedShadow},
}));
