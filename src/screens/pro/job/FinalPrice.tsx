import {useState} from 'react';
import type {Booking, Service} from '../../../../domain/model/booking';
import {formatPesos, parsePesos} from '../../../../domain/money';
import {MAX_FINAL_PRICE, MAX_REASON_LENGTH, MIN_FINAL_PRICE} from '../../../../domain/policy';
import {grossOf, payoutOf} from '../../../../domain/pricing';
import {Button, Field, fits, Notice, PesoField, Problem, Sheet, Text} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';

const BOUNDS = {min: MIN_FINAL_PRICE, max: MAX_FINAL_PRICE};

/** Marks a price that is outside the estimate which the customer booked on. */
export function RangeMark({
  service: {priceMin, priceMax},
  amount,
  bare,
}: {
  service: Service;
  amount: number;
  bare?: boolean;
}) {
  const {t, priceRange} = useWords();
  const side = amount > priceMax ? 'above' : amount < priceMin && 'below';
  return (
    <Notice
      bare={bare}
      tone="warning"
      text={side && t(`pro.price.${side}`, {range: priceRange(priceMin, priceMax)})}
    />
  );
}

/** Submits an estimate's final price, or corrects one that the customer has yet to answer. */
export function FinalPrice({job}: {job: Booking}) {
  const {t, priceRange} = useWords();
  const {quote, service} = job;
  const [open, setOpen] = useState(false);
  const [tried, setTried] = useState(false);
  const [typed, setTyped] = useState(quote ? formatPesos(quote.amount).slice(1) : '');
  const [reason, setReason] = useState(quote?.reason ?? '');
  const close = () => setOpen(false);
  const submit = useCall('bookings', 'quote', close);

  const read = parsePesos(typed);
  const amount = read !== null && read >= BOUNDS.min && read <= BOUNDS.max ? read : null;
  const payout = amount && payoutOf(grossOf({...job, finalPrice: amount}), job.commissionPercent);
  function send() {
    setTried(true);
    if (amount && reason.trim() && fits(reason, MAX_REASON_LENGTH))
      void submit.run({bookingId: job.id, amount, reason});
  }

  const title = t(quote ? 'pro.price.correct' : 'pro.price.open');
  const footer = (
    <>
      <Problem text={submit.error} />
      <Button
        label={amount ? t('pro.price.sendAmount', {amount}) : t('common.send')}
        busy={submit.busy}
        onPress={send}
      />
    </>
  );
  return (
    <>
      <Button
        look={quote ? 'tonal' : 'primary'}
        icon={quote ? 'pencil-outline' : 'tag-outline'}
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={close} footer={footer}>
          <Text colour="muted">
            {t('pro.price.body', {range: priceRange(service.priceMin, service.priceMax)})}
          </Text>
          <PesoField
            label={t('pro.price.amount')}
            value={typed}
            onChangeText={setTyped}
            checked={tried}
            error={tried && !amount ? t('refusals.quoteOutOfBounds', BOUNDS) : null}
            hint={payout ? t('pro.price.share', {payout}) : undefined}
          />
          {amount !== null && <RangeMark service={service} amount={amount} />}
          <Field
            multiline
            label={t('pro.price.reason')}
            placeholder={t('pro.price.reasonHint')}
            limit={MAX_REASON_LENGTH}
            value={reason}
            onChangeText={setReason}
            error={tried && !reason.trim() ? t('common.writeSomething') : null}
          />
        </Sheet>
      )}
    </>
  );
}
