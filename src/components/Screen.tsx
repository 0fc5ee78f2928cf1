import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {memo, use, useState, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useWords} from '../hooks/useWords';
import {useOnline} from '../store/connection';
import {COLUMN, GUTTER, TARGET, themed, useTheme} from '../theme';
import {Gradient, useWide, WideBackdrop} from './Backdrop';
import {IconButton} from './Button';
import {Column, Row} from './Layout';
import {ScrollLock} from './map/scrollLock';
import {Notice} from './Notice';
import {TAB_BAR_ROOM} from './TabBar';
import {Caption, Text} from './Text';

/** The room under a footer. What it keeps for the home bar can go behind the keyboard. */
export const useFootRoom = (): number => Math.max(useSafeAreaInsets().bottom, GUTTER);

/** The sky, and a column that keeps clear of the keyboard and is centred in a wide window. */
export function Page({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {colours} = useTheme();
  const wide = useWide();
  const footRoom = useFootRoom();
  return (
    <View style={styles.window}>
      {wide && <WideBackdrop />}
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={GUTTER - footRoom}
        style={[styles.column, wide && styles.wideColumn]}
      >
        <Gradient from={colours.sky} to={colours.background} height={300} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function OfflineBanner({text}: {text?: string}) {
  const {t} = useWords();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon="cloud-off-outline" text={text ?? t('common.offline.banner')} />
    </View>
  );
}

/** The style of a screen's scrolling content, which ends above the tab bar and the home bar. */
export function useContentStyle() {
  const underTabs = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useSafeAreaInsets().bottom + (underTabs ? TAB_BAR_ROOM : 0) + GUTTER;
  return [useStyles().content, {paddingBottom}];
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen: a large title, and no way back. */
  root?: boolean;
  /** Over the title. */
  eyebrow?: ReactNode;
  /** At the header's right. */
  aside?: ReactNode;
  onBack?: () => void;
}

interface BodyProps {
  /** The main action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** The children scroll themselves, as a `List` does. */
  fixed?: boolean;
  offlineText?: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export type ScreenProps = HeaderProps & BodyProps;

/** About how wide a letter of a large title is. A title that would wrap is set smaller. */
const TITLE_LETTER = 13.5;

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  root,
  eyebrow,
  aside,
  onBack,
}: HeaderProps) {
  const styles = useStyles();
  const {t} = useWords();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {width, fontScale} = useWindowDimensions();
  useAndroidBack(onBack);
  const large =
    root && title.length * TITLE_LETTER * fontScale < Math.min(width, COLUMN) - 2 * GUTTER - TARGET;

  return (
    <Row gap={10} style={[styles.header, {paddingTop: insets.top + 12}]}>
      {!root && (
        <IconButton
          heavy
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Column grow>
        {eyebrow}
        {!!title && (
          <Text kind={large ? 'title' : 'heading'} role="heading" aria-level={1}>
            {title}
          </Text>
        )}
        {!!subtitle && <Caption>{subtitle}</Caption>}
      </Column>
      {aside}
    </Row>
  );
});

export const Footer = ({children}: {children: ReactNode}) => (
  <View style={[useStyles().footer, {paddingBottom: useFootRoom()}]}>{children}</View>
);

export function ScreenBody({footer, fixed, offlineText, scrollRef, children}: BodyProps) {
  const content = useContentStyle();
  const [locked, setLocked] = useState(false);

  return (
    <>
      <OfflineBanner text={offlineText} />
      {fixed ? (
        <Column grow>{children}</Column>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={!locked}
          contentContainerStyle={content}
        >
          <ScrollLock value={setLocked}>{children}</ScrollLock>
        </ScrollView>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </>
  );
}

export const Screen = ({title, subtitle, root, eyebrow, aside, onBack, ...body}: ScreenProps) => (
  <Page>
    <ScreenHeader {...{title, subtitle, root, eyebrow, aside, onBack}} />
    <ScreenBody {...body} />
  </Page>
);

const useStyles = themed(({colours, raisedShadow}) => ({
  window: {flex: 1, alignItems: 'center', backgroundColor: colours.background},
  column: {flex: 1, width: '100%', backgroundColor: colours.background},
  wideColumn: {maxWidth: COLUMN, boxShadow: raisedShadow},
  header: {paddingHorizontal: GUTTER, paddingBottom: 8, minHeight: 64},
  banner: {paddingHorizontal: GUTTER, paddingBottom: 8},
  content: {flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4},
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
}));
