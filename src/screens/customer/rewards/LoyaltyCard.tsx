import {View} from 'react-native';
import {LOYALTY_DISCOUNT, LOYALTY_STEP} from '../../../../domain/policy';
import {tallyOf} from '../../../../domain/rewards';
import {Caption, Card, Column, Drawing, Row, Text} from '../../../components';
import {useCustomer} from '../../../hooks/useCustomer';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed} from '../../../theme';

export function LoyaltyCard({onPress}: {onPress?: () => void}) {
  const styles = useStyles();
  const {t} = useWords();
  const customer = useCustomer().data;
  if (!customer) return null;
  const done = tallyOf(customer) % LOYALTY_STEP;
  return (
    <Card gap={10} onPress={onPress}>
      <Row>
        <Column grow>
          <Text kind="strong">{t('rewards.progress', {done, of: LOYALTY_STEP})}</Text>
          <Caption>
            {t('rewards.toGo', {count: LOYALTY_STEP - done, amount: LOYALTY_DISCOUNT})}
          </Caption>
        </Column>
        <Drawing name="gift" size={40} />
      </Row>
      <Row gap={5}>
        {Array.from({length: LOYALTY_STEP}, (_, step) => (
          <View key={step} style={[styles.step, step < done && styles.earned]} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themed(({colours}) => ({
  step: {flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colours.sunk},
  earned: {backgroundColor: colours.sun},
}));
