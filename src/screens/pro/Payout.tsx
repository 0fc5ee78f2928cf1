import {Row, Text} from '../../components';
import {useWords} from '../../hooks/useWords';

/** What a job pays its pro: a range, while an estimate has no final price. */
export function Payout({payoutMin, payoutMax}: {payoutMin: number; payoutMax: number}) {
  const {t, priceRange} = useWords();
  return (
    <Row spread wrap gap={4} align="baseline">
      <Text kind="strong">{t('pro.youEarn')}</Text>
      <Text kind={payoutMin === payoutMax ? 'title' : 'heading'} colour="success">
        {priceRange(payoutMin, payoutMax)}
      </Text>
    </Row>
  );
}
