import type {Booking, Price} from '../../../domain/model/booking';
import {formatPesos} from '../../../domain/money';
import {awaitsFinalPrice} from '../../../domain/pricing';
import {Caption, Column, Divider, Fact} from '../../components';
import {useWords} from '../../hooks/useWords';

type Priced = Price & Pick<Booking, 'service' | 'appliedDiscount'>;

/** A price, line by line. */
export function Bill({of: bill}: {of: Priced}) {
  const {t, say, priceRange} = useWords();
  const {service, surcharge, discount, appliedDiscount} = bill;
  const line = (label: string, amount: number) => (
    <Fact
      key={label}
      kind="amount"
      label={label}
      value={formatPesos(amount)}
      colour={amount < 0 ? 'success' : 'text'}
    />
  );

  if (awaitsFinalPrice(bill)) {
    return (
      <Column gap={8}>
        <Fact
          kind="total"
          label={t('booking.estimate.name')}
          value={priceRange(service.priceMin, service.priceMax)}
        />
        {appliedDiscount && (
          <Caption colour="success">{t('booking.estimate.discount', appliedDiscount)}</Caption>
        )}
      </Column>
    );
  }
  return (
    <Column gap={10}>
      {line(say(service.name), bill.finalPrice ?? bill.basePrice)}
      {service.addOns.map(({name, price}) => line(say(name), price))}
      {surcharge > 0 && line(t('booking.sameDay.surcharge'), surcharge)}
      {appliedDiscount && line(t(`rewards.kind.${appliedDiscount.kind}`), -discount)}
      <Divider />
      <Fact kind="total" label={t('booking.total')} value={formatPesos(bill.total)} />
      {appliedDiscount && appliedDiscount.amount > discount && (
        <Caption>{t('booking.discountLeft', {amount: appliedDiscount.amount - discount})}</Caption>
      )}
    </Column>
  );
}
