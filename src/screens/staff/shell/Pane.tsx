import {use, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Caption,
  Card,
  Column,
  Divider,
  EmptyState,
  Loaded,
  OfflineBanner,
  Row,
  Screen,
  Section,
  Text,
  useContentStyle,
  type ScreenProps,
} from '../../../components';
import type {Loading} from '../../../hooks/useLive';
import {useWords} from '../../../hooks/useWords';
import {GUTTER, themed} from '../../../theme';
import {OpenRoute} from './Item';

/** Whether the window has room for the side bar and two panes. */
export function useDesk(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= 1024;
}

interface Props extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'aside' | 'footer' | 'fixed' | 'scrollRef' | 'children'
> {
  /** A section's own list. On a phone it is a `tab`, or else is `pushed` from More. */
  section?: 'tab' | 'pushed';
  /** Before the title, where there is room. */
  picture?: ReactNode;
}

function DeskPane({
  title,
  subtitle,
  section,
  picture,
  aside,
  footer,
  fixed,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const content = useContentStyle();
  const {top} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role={use(OpenRoute) ? undefined : 'main'}
      behavior="padding"
      keyboardVerticalOffset={top}
      style={[styles.pane, !section && styles.detail]}
    >
      <Row style={styles.header}>
        {picture}
        <Column grow>
          {!!title && (
            <Text kind={section ? 'title' : 'heading'} role="heading" aria-level={section ? 1 : 2}>
              {title}
            </Text>
          )}
          {!!subtitle && <Caption>{subtitle}</Caption>}
        </Column>
        {aside}
      </Row>
      {section && <Offline />}
      {fixed ? (
        <Column grow>{children}</Column>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={content}
        >
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const Offline = () => <OfflineBanner text={useWords().t('staff.offline')} />;

/** One of the two panes at a desk, and a whole screen on a phone. */
export function Pane(props: Props) {
  const {t} = useWords();
  if (useDesk()) return <DeskPane {...props} />;
  return <Screen {...props} root={props.section === 'tab'} offlineText={t('staff.offline')} />;
}

/** Controls that stay put above a `fixed` pane's list. */
export const Filters = ({children}: {children: ReactNode}) => (
  <View style={useStyles().filters}>{children}</View>
);

interface RecordProps<T> {
  from: Loading<T | null>;
  title: string;
  children: (record: T) => ReactNode;
}

/** Stands in for a record's pane while it loads, or if a link leads to nothing. */
export function WhenFound<T>({from, title, children}: RecordProps<T>) {
  const {t} = useWords();
  if (from.data) return children(from.data);
  return (
    <Pane title={title}>
      <Loaded from={from}>
        {() => (
          <EmptyState
            drawing="search"
            title={t('staff.missing.title')}
            body={t('staff.missing.body')}
          />
        )}
      </Loaded>
    </Pane>
  );
}

/** A titled part of a record: under a rule at a desk, and on a card on a phone. */
export function Part({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}) {
  const desk = useDesk();
  const Body = desk ? Column : Card;
  return (
    <>
      {desk && <Divider />}
      <Section title={title} aside={aside}>
        <Body gap={12}>{children}</Body>
      </Section>
    </>
  );
}

const useStyles = themed(({colours}) => ({
  pane: {flex: 1, paddingHorizontal: 8, backgroundColor: colours.background},
  detail: {backgroundColor: colours.card},
  header: {minHeight: 78, paddingHorizontal: GUTTER, paddingTop: 22, paddingBottom: 10},
  filters: {gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8},
  footer: {
    gap: 8,
    marginHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
