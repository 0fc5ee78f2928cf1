import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../../components';

interface Props {
  picture?: ReactNode;
  button: ReactNode;
  children: ReactNode;
}

/** Words with a button at their end, which drops under them where it would squeeze them. */
export const ActionRow = ({picture, button, children}: Props) => (
  <Row wrap style={styles.row}>
    <Row style={styles.subject}>
      {picture}
      <Column grow gap={2}>
        {children}
      </Column>
    </Row>
    {button}
  </Row>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  subject: {flexGrow: 1, flexShrink: 1, flexBasis: 196},
});
