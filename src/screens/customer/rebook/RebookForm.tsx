import {StyleSheet} from 'react-native';
import {localityText} from '../../../../domain/model/address';
import {formatPesos} from '../../../../domain/money';
import {priceOf} from '../../../../domain/pricing';
import {sameDayKind} from '../../../../domain/slots';
import {
  ArtTile,
  Badge,
  Caption,
  Card,
  Column,
  Divider,
  IconLine,
  Link,
  Notice,
  Problem,
  Row,
  Section,
  Text,
} from '../../../components';
import type {BookAgain} from '../../../hooks/useBookAgain';
import type {OfferedTerms} from '../../../hooks/useRebookTerms';
import {useWords} from '../../../hooks/useWords';
import {useOnline} from '../../../store/connection';
import {DroppedAddOns, SameDaySwitch} from '../order/AddOns';
import {MethodLine} from '../order/Methods';
import {SubmitButton} from '../order/SubmitButton';
import {FreeTimes} from './FreeTimes';
import {useRebookWords} from './useRebookWords';

export type Page = 'address' | 'details' | 'health';

interface Props {
  again: BookAgain;
  terms: OfferedTerms;
}

export function RebookForm({again, terms, onPage}: Props & {onPage: (page: Page) => void}) {
  const {t, say} = useWords();
  const {source, address, change} = again;
  const {category, service, today} = terms;
  const {first: name, priceText} = useRebookWords(source, terms);
  const {scheduledAt, sameDay} = again.orderOn(terms);
  const cheaperToday = priceOf(today, {sameDay}).total < priceOf(service, {sameDay}).total;
  const wanted = source.service.addOns.filter(({id}) => again.addOnIds.includes(id));
  const addOnNames = service.addOns.map(addOn => say(addOn.name)).join(', ');
  const addressLink = (
    <Link
      label={t(address ? 'common.change' : 'rebook.pick')}
      aria-label={t(address ? 'rebook.changeAddress' : 'rebook.pick')}
      onPress={() => onPage('address')}
    />
  );

  return (
    <>
      <Card tone="muted" style={styles.service}>
        <Row>
          <ArtTile art={service.art} size={44} />
          <Column grow>
            <Text kind="strong">{say(service.name)}</Text>
            <Row wrap spread gap={4}>
              {!!addOnNames && <Caption>{addOnNames}</Caption>}
              <Badge
                tone="success"
                icon="lock-outline"
                label={t(service.pricingType === 'fixed' ? 'rebook.samePrice' : 'rebook.sameRange')}
              />
            </Row>
          </Column>
        </Row>
      </Card>
      <DroppedAddOns addOns={wanted} service={service} />
      <Notice
        tone="primary"
        text={cheaperToday && t('rebook.cheaperToday', {price: priceText(today), name})}
      />
      <Notice
        tone="warning"
        icon="weather-night"
        text={terms.standing === 'offHours' && t('rebook.offHours', {name})}
      />

      <Section title={t('rebook.whenFree', {name})}>
        <FreeTimes
          free={terms.free}
          chosen={scheduledAt}
          now={terms.now}
          onPick={start => change({scheduledAt: start})}
        />
      </Section>
      {sameDayKind(category, service) === 'return' && (
        <SameDaySwitch
          returnHours={category.returnHours}
          surcharge={service.sameDaySurcharge}
          on={sameDay}
          onChange={on => change({sameDay: on})}
        />
      )}

      <Column gap={12} style={styles.lines}>
        {address ? (
          <IconLine icon="map-marker-outline" text={`${address.label} · ${localityText(address)}`}>
            {addressLink}
          </IconLine>
        ) : (
          <Notice tone="warning" text={t('rebook.addressGone')}>
            {addressLink}
          </Notice>
        )}
        <Divider />
        <IconLine icon="tune-variant" text={t('rebook.details')}>
          <Link
            label={t('common.change')}
            aria-label={t('rebook.changeDetails')}
            onPress={() => onPage('details')}
          />
        </IconLine>
        <Divider />
        <MethodLine method={again.method} onChange={method => change({method})} />
      </Column>
    </>
  );
}

export function RebookFooter({again, terms, onPay}: Props & {onPay: () => unknown}) {
  const {t, say, priceRange} = useWords();
  const online = useOnline();
  const {service} = terms;
  const {appliedDiscount, submit} = again;
  const {scheduledAt, price} = again.orderOn(terms);
  const estimate = service.pricingType === 'estimate';
  const unused = appliedDiscount && !estimate ? appliedDiscount.amount - price.discount : 0;
  const term = (sign: string, label: string, amount: number) =>
    amount > 0 && `${sign} ${label.toLowerCase()} ${formatPesos(amount)}`;
  const sum = [
    formatPesos(price.basePrice),
    ...service.addOns.map(addOn => term('+', say(addOn.name), addOn.price)),
    term('+', t('booking.sameDay.surcharge'), price.surcharge),
    appliedDiscount && term('−', t(`rewards.kind.${appliedDiscount.kind}`), price.discount),
  ].filter(Boolean);

  return (
    <>
      <Notice tone="warning" icon="cloud-off-outline" text={!online && t('booking.offline')} />
      <Problem text={submit.error ?? (!scheduledAt && t('booking.timeMissing'))} />
      <Row spread wrap={estimate}>
        <Caption grow={!estimate}>
          {estimate
            ? t('booking.estimate.name')
            : sum.length > 1
              ? sum.join(' ')
              : t('booking.total')}
        </Caption>
        <Text kind="heading">
          {estimate ? priceRange(service.priceMin, service.priceMax) : formatPesos(price.total)}
        </Text>
      </Row>
      {unused > 0 && <Caption>{t('booking.discountLeft', {amount: unused})}</Caption>}
      <SubmitButton
        service={service}
        total={price.total}
        method={again.method}
        busy={submit.busy}
        disabled={!again.address || !scheduledAt}
        onPress={onPay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  service: {padding: 11},
  lines: {paddingTop: 4, paddingBottom: 8},
});
