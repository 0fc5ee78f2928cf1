import {CommonActions, StackActions, useNavigation, type Route} from '@react-navigation/native';
import {createContext, use, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Caption, Card, Column, Icon, Row, Text} from '../../../components';
import type {Params} from '../../../navigation/routes';

/** What the right-hand pane shows. Only the list beside it, at a desk, is given one. */
export const OpenRoute = createContext<Route<string> | undefined>(undefined);

type Destination = {[Name in keyof Params]: [name: Name, params?: Params[Name]]}[keyof Params];

interface Props {
  to: Destination;
  picture: ReactNode;
  title: string;
  detail: string;
  badge?: ReactNode;
}

/** A row of a section's list, which opens its record beside the list or over it. */
export function Item({to: [name, params], picture, title, detail, badge}: Props) {
  const navigation = useNavigation();
  const beside = use(OpenRoute);
  const shown = new Map(Object.entries(beside?.params ?? {}));
  const selected =
    beside?.name === name &&
    Object.entries(params ?? {}).every(([key, value]) => shown.get(key) === value);

  function open() {
    // Pushing gives each record its own step in the browser's history.
    if (!beside) navigation.dispatch(CommonActions.navigate(name, params));
    else if (!selected) navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <Card outlined={selected} onPress={open} style={styles.card}>
      <Row>
        {picture}
        <Column grow gap={4} align="flex-start">
          <Column style={styles.words}>
            <Text kind="strong">{title}</Text>
            <Caption numberOfLines={2}>{detail}</Caption>
          </Column>
          {!beside && badge}
        </Column>
        {beside ? <Column style={styles.badge}>{badge}</Column> : <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 13},
  words: {width: '100%'},
  badge: {maxWidth: '36%'},
});
