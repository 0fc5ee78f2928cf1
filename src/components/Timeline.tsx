import {View} from 'react-native';
import type {Step} from '../../domain/lifecycle/progress';
import {themed, type Colour} from '../theme';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Caption, Text} from './Text';

export interface TimelineItem {
  label: string;
  detail?: string | null;
  time?: string | null;
  state: Step['state'];
}

const MARKS: Record<Step['state'], {name: IconName; colour: Colour}> = {
  done: {name: 'check-circle', colour: 'success'},
  current: {name: 'radiobox-marked', colour: 'primary'},
  ahead: {name: 'radiobox-blank', colour: 'muted'},
};

export function Timeline({items}: {items: TimelineItem[]}) {
  const styles = useStyles();
  return (
    <View role="list">
      {items.map(({label, detail, time, state}, index) => {
        const last = index === items.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <Column align="center">
              <Icon {...MARKS[state]} />
              {!last && <View style={[styles.rail, state === 'done' && styles.travelled]} />}
            </Column>
            <Column grow style={!last && styles.spaced}>
              <Text
                kind={state === 'current' ? 'strong' : 'body'}
                colour={state === 'ahead' ? 'muted' : 'text'}
              >
                {label}
              </Text>
              {!!detail && <Caption>{detail}</Caption>}
            </Column>
            {!!time && (
              <Caption align="right" style={styles.time}>
                {time}
              </Caption>
            )}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themed(({colours}) => ({
  rail: {flex: 1, width: 2, backgroundColor: colours.line},
  travelled: {backgroundColor: colours.success},
  spaced: {paddingBottom: 13},
  time: {maxWidth: '40%', marginTop: 2},
}));
