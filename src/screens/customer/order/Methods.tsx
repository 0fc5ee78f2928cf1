import {useState} from 'react';
import {PAYMENT_METHODS, type PaymentMethod} from '../../../../domain/model/payment';
import {Column, IconLine, Link, RadioRow} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  method: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

const iconOf = (method: PaymentMethod) =>
  method === 'card' ? 'credit-card-outline' : 'wallet-outline';

export function MethodList({method, onChange}: Props) {
  const {t} = useWords();
  return (
    <Column role="radiogroup" aria-label={t('booking.payWith')}>
      {PAYMENT_METHODS.map(each => (
        <RadioRow
          key={each}
          icon={iconOf(each)}
          title={t(`booking.method.${each}`)}
          checked={each === method}
          onChange={() => onChange(each)}
        />
      ))}
    </Column>
  );
}

/** The chosen method on one line, which unfolds into the list. */
export function MethodLine({method, onChange}: Props) {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  function pick(picked: PaymentMethod) {
    setOpen(false);
    onChange(picked);
  }
  return open ? (
    <MethodList method={method} onChange={pick} />
  ) : (
    <IconLine icon={iconOf(method)} text={t(`booking.method.${method}`)}>
      <Link
        label={t('common.change')}
        aria-label={t('booking.changeMethod')}
        onPress={() => setOpen(true)}
      />
    </IconLine>
  );
}
