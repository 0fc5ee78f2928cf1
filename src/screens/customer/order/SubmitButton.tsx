import type {Service} from '../../../../domain/model/booking';
import type {PaymentMethod} from '../../../../domain/model/payment';
import {Button, Notice, type ButtonProps} from '../../../components';
import {useAnswer} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {useOnline} from '../../../store/connection';

interface Props extends Omit<ButtonProps, 'label'> {
  service: Service;
  total: number;
  method: PaymentMethod;
}

/** Says what submitting will charge. It is off while offline, and on a server with no gateway. */
export function SubmitButton({service, total, method, disabled, ...button}: Props) {
  const {t} = useWords();
  const online = useOnline();
  const closed = useAnswer('accounts', 'hello', {}).data?.payments === false;
  const free = t(service.pricingType === 'estimate' ? 'booking.estimate.book' : 'booking.bookFree');
  return (
    <>
      <Notice tone="warning" text={closed && t('booking.noGateway')} />
      <Button
        {...button}
        disabled={disabled || closed || !online}
        label={total > 0 ? t('booking.pay', {total, method: t(`common.method.${method}`)}) : free}
      />
    </>
  );
}
