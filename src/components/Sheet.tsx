import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalTurn} from '../hooks/useModalTurn';
import {between, useMotion} from '../hooks/useMotion';
import {useWords} from '../hooks/useWords';
import {COLUMN, GUTTER, themed} from '../theme';
import {useWide} from './Backdrop';
import {IconButton} from './Button';
import {Column, Row} from './Layout';
import {Overlay} from './Overlay';
import {useFootRoom} from './Screen';
import {Text} from './Text';

export interface SheetProps {
  title: string;
  /** Shown in place of the title. */
  header?: ReactNode;
  onClose: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** It waits for other sheets to close, and a stray tap beside it doesn't dismiss it. */
  unprompted?: boolean;
  children?: ReactNode;
}

/** Rises for as long as it is rendered and its screen is in front. In a wide window it is a dialog. */
export const Sheet = (props: SheetProps) =>
  useModalTurn({unprompted: props.unprompted, open: useIsFocused()}) && <Panel {...props} />;

function Panel({title, header, onClose, footer, unprompted, children}: SheetProps) {
  const styles = useStyles();
  const {t} = useWords();
  const insets = useSafeAreaInsets();
  const footRoom = useFootRoom();
  const wide = useWide();
  const translateY = between(useMotion(1, {from: 0}), 48, 0);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={GUTTER - footRoom}
        style={[styles.scrim, wide && styles.centred, {paddingTop: insets.top + 24}]}
      >
        <Animated.View
          style={[
            styles.panel,
            wide && styles.dialog,
            {paddingBottom: footRoom, transform: [{translateY}]},
          ]}
        >
          <Row gap={4} style={styles.header}>
            <Column grow>
              {header ?? (
                <Text kind="heading" role="heading" aria-level={2}>
                  {title}
                </Text>
              )}
            </Column>
            <IconButton
              bare
              heavy
              icon="close"
              colour="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        {!unprompted && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const CORNER = 28;

const useStyles = themed(({colours}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  centred: {justifyContent: 'center'},
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    backgroundColor: colours.card,
  },
  dialog: {marginBottom: 24, borderBottomLeftRadius: CORNER, borderBottomRightRadius: CORNER},
  header: {paddingTop: 14, paddingBottom: 6, paddingLeft: GUTTER, paddingRight: 6},
  content: {gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4},
  footer: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 12},
}));
