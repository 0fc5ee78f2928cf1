/** What stands in for content that is loading, empty, failed or out of reach. */
import type {ReactNode} from 'react';
import {Animated, View} from 'react-native';
import type {Loading} from '../hooks/useLive';
import {useMotion} from '../hooks/useMotion';
import {useWords} from '../hooks/useWords';
import {useOnline} from '../store/connection';
import {RADIUS, themed, TILES} from '../theme';
import {Drawing, type DrawingName} from './Art';
import {Button} from './Button';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface EmptyProps {
  drawing: DrawingName;
  title: string;
  body: string;
  action?: {label: string; onPress: () => unknown};
}

export function EmptyState({drawing, title, body, action}: EmptyProps) {
  const styles = useStyles();
  return (
    <Column gap={8} align="center" style={styles.empty}>
      <View style={styles.disc}>
        <Drawing name={drawing} size={88} />
      </View>
      <Text kind="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text colour="muted" align="center" style={styles.body}>
        {body}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function Skeleton({rows = 3}: {rows?: number}) {
  const styles = useStyles();
  const beat = useMotion(1, {from: 0, duration: 1400, loop: true});
  const opacity = beat.interpolate({inputRange: [0, 0.7, 1], outputRange: [1, 0.55, 1]});
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={useWords().t('common.loading')}
      aria-busy
      style={[styles.skeleton, {opacity}]}
    >
      {Array.from({length: rows}, (_, row) => (
        <Card key={row}>
          <Row>
            <View style={[styles.bone, styles.square]} />
            <Column grow gap={10}>
              <View style={[styles.bone, {width: '70%'}]} />
              <View style={[styles.bone, {width: '45%'}]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

interface LoadedProps<T> {
  from: Loading<T>;
  /** Of the skeleton. */
  rows?: number;
  children: (data: T) => ReactNode;
}

/** Shows its children once the data has come, and until then says why it hasn't. */
export function Loaded<T>({from: {data, error, retry}, rows, children}: LoadedProps<T>) {
  const {t, explain} = useWords();
  const online = useOnline();
  if (data !== undefined) return children(data);
  if (!online)
    return (
      <EmptyState
        drawing="cloud"
        title={t('common.offline.title')}
        body={t('common.offline.body')}
      />
    );
  if (!error) return <Skeleton rows={rows} />;
  return (
    <EmptyState
      drawing="cloud"
      title={t('common.failed.title')}
      body={explain(error)}
      action={{label: t('common.retry'), onPress: retry}}
    />
  );
}

const useStyles = themed(({colours}) => ({
  empty: {flexGrow: 1, justifyContent: 'center', paddingVertical: 24, paddingHorizontal: 8},
  disc: {padding: 20, marginBottom: 8, borderRadius: RADIUS.round, backgroundColor: TILES.cleaning},
  body: {maxWidth: 320},
  action: {marginTop: 10},
  skeleton: {gap: 12},
  bone: {height: 12, borderRadius: 6, backgroundColor: colours.sunk},
  square: {width: 48, height: 48, borderRadius: RADIUS.chip},
}));
