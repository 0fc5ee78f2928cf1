import {useState} from 'react';
import type {Booking} from '../../../../domain/model/booking';
import {formatPesos} from '../../../../domain/money';
import {quotedPrice} from '../../../../domain/pricing';
import {
  ArtTile,
  Button,
  Caption,
  Card,
  Column,
  ConfirmSheet,
  Notice,
  Problem,
  Row,
  Text,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {usePaying} from '../../../hooks/useCheckout';
import {useWords} from '../../../hooks/useWords';
import {Bill} from '../../common/Bill';
import {MethodLine} from '../order/Methods';
import {Headline} from './Headline';

export function QuotePanel({booking}: {booking: Booking}) {
  const {t, priceRange} = useWords();
  const [method, setMethod] = useState(booking.method);
  const [rejecting, setRejecting] = useState(false);
  const approve = usePaying('approveQuote');
  const reject = useCall('bookings', 'rejectQuote');
  const {id: bookingId, quote, service} = booking;
  if (!quote) return null;

  const {amount} = quote;
  const price = quotedPrice(booking, amount);
  return (
    <>
      <Headline booking={booking} />
      <Card>
        <Row>
          <ArtTile art={service.art} size={52} />
          <Column grow>
            <Caption>
              {t('status.quote.estimateWas', {
                range: priceRange(service.priceMin, service.priceMax),
              })}
            </Caption>
            <Text kind="title">{formatPesos(amount)}</Text>
          </Column>
        </Row>
        <Notice tone="warning" text={amount > service.priceMax && t('status.quote.above')} />
        <Notice
          tone="success"
          icon="arrow-down"
          text={amount < service.priceMin && t('status.quote.below')}
        />
        <Card tone="muted">
          <Text>{quote.reason}</Text>
        </Card>
        {price.total !== amount && <Bill of={{...booking, ...price}} />}
        {price.total > 0 && <MethodLine method={method} onChange={setMethod} />}
        <Problem text={approve.error} />
        <Button
          label={t(price.total > 0 ? 'status.quote.approveAndPay' : 'status.quote.approve', price)}
          busy={approve.busy}
          onPress={() => approve.run({bookingId, amount, method})}
        />
        <Button
          look="neutral"
          label={t('status.quote.reject')}
          onPress={() => setRejecting(true)}
        />
      </Card>
      {rejecting && (
        <ConfirmSheet
          danger
          title={t('status.quote.rejectAsk')}
          body={t('status.quote.rejectBody')}
          confirm={t('status.quote.reject')}
          progress={reject}
          onConfirm={() => reject.run({bookingId})}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}
