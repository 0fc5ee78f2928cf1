import {useIsFocused, useNavigation} from '@react-navigation/native';
import {memo, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {formatPesos} from '../../../../domain/money';
import {
  Button,
  Caption,
  Column,
  EmptyState,
  Loaded,
  Page,
  Row,
  ScreenBody,
  ScreenHeader,
  Text,
  type ButtonProps,
} from '../../../components';
import {useOrder, type Order} from '../../../hooks/useDraft';
import {useWords} from '../../../hooks/useWords';

export interface StepProps {
  order: Order;
}

type Step = ComponentType<StepProps>;

/** Earlier steps stay mounted under the one in front, and need not redraw at each of its taps. */
const WhileFocused = memo(
  ({Step, order}: StepProps & {Step: Step; focused: boolean}) => <Step order={order} />,
  (drawn, next) => !next.focused || next.order === drawn.order,
);

interface Props {
  categoryId: string;
  number: number;
  title: string;
  Step: Step;
}

function StepBody({categoryId, Step}: Pick<Props, 'categoryId' | 'Step'>) {
  const {t} = useWords();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const order = useOrder(categoryId);
  if (order.data) return <WhileFocused Step={Step} order={order.data} focused={focused} />;

  const home = () => navigation.navigate('CustomerTabs', {screen: 'Home'}, {pop: true});
  return (
    <ScreenBody>
      <Loaded from={order}>
        {() => (
          <EmptyState
            drawing="search"
            title={t('booking.gone')}
            body={t('refusals.variantRetired')}
            action={{label: t('booking.seeServices'), onPress: home}}
          />
        )}
      </Loaded>
    </ScreenBody>
  );
}

/** One of the three booking screens, shown once its category and draft have loaded. */
export function OrderStep({categoryId, number, title, Step}: Props) {
  const {t} = useWords();
  return (
    <Page>
      <ScreenHeader title={title} subtitle={t('booking.step', {step: number})} />
      <StepBody categoryId={categoryId} Step={Step} />
    </Page>
  );
}

/** The running price, beside the button to the next step. */
export function PriceFooter({
  order,
  caption,
  ...button
}: StepProps & ButtonProps & {caption: string}) {
  const {priceRange} = useWords();
  const {pricingType, priceMin, priceMax} = order.service;
  return (
    <Row wrap spread>
      <Column aria-live="polite" style={styles.price}>
        <Caption>{caption}</Caption>
        {pricingType === 'estimate' ? (
          <Text kind="strong">{priceRange(priceMin, priceMax)}</Text>
        ) : (
          <Text kind="heading">{formatPesos(order.price.total)}</Text>
        )}
      </Column>
      <Button heavy grow iconAfter="arrow-right" {...button} />
    </Row>
  );
}

// The price takes nearly all spare room, so the button stretches only on a line of its own.
const styles = StyleSheet.create({price: {flexGrow: 100}});
