import {useNavigation} from '@react-navigation/native';
import {genderOf} from '../../../../domain/answers';
import {freeChangeEnds} from '../../../../domain/lifecycle/transitions';
import {nextDiscount, priceOf} from '../../../../domain/pricing';
import {returnTime} from '../../../../domain/slots';
import {Card, Link, Loaded, Notice, Problem, ScreenBody, Section} from '../../../components';
import {useSubmit} from '../../../hooks/useCheckout';
import {useDiscounts} from '../../../hooks/useCustomer';
import {dropDraft} from '../../../hooks/useDraft';
import {useOrderCheck, type OrderCheck} from '../../../hooks/useOrderCheck';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {lastMethod} from '../../../store/drafts';
import {Bill} from '../../common/Bill';
import {MethodList} from './Methods';
import {OrderStep, type StepProps} from './OrderStep';
import {SubmitButton} from './SubmitButton';
import {Summary} from './Summary';

const useMethod = () => lastMethod.useStore(({value}) => value);

const MethodChoice = () => (
  <MethodList method={useMethod()} onChange={picked => lastMethod.update(() => picked)} />
);

interface FooterProps extends StepProps, Pick<OrderCheck, 'address' | 'fault'> {
  total: number;
  loaded: boolean;
}

function PayFooter({order, address, fault, total, loaded}: FooterProps) {
  const {category, service, draft, photos, sameDay} = order;
  const {day: _day, scheduledAt, ...choices} = draft;
  const {t} = useWords();
  const navigation = useNavigation();
  const method = useMethod();
  const submit = useSubmit(() => dropDraft(category.id));

  function send() {
    if (!address || !scheduledAt) return;
    void submit.run({
      ...choices,
      ...{total, scheduledAt, sameDay, address, photos, method},
      categoryId: category.id,
      rebookOf: null,
    });
  }

  return (
    <>
      {loaded && fault ? (
        <Problem text={fault.text}>
          <Link
            colour="danger"
            label={t('common.change')}
            onPress={() =>
              navigation.navigate(fault.screen, {categoryId: category.id}, {pop: true})
            }
          />
        </Problem>
      ) : (
        <Problem text={submit.error} />
      )}
      <SubmitButton
        service={service}
        total={total}
        method={method}
        busy={submit.busy}
        disabled={!loaded || !!fault}
        onPress={send}
      />
    </>
  );
}

function Review({order}: StepProps) {
  const {category, service, draft, sameDay} = order;
  const {scheduledAt} = draft;
  const {t, when} = useWords();
  const discounts = useDiscounts();
  const {address, fault, taken, nobodyTakingOffers} = useOrderCheck(order);

  const appliedDiscount = nextDiscount(discounts.data ?? []);
  const price = priceOf(service, {sameDay, discount: appliedDiscount});
  const gender = genderOf(category, service, draft.answers);
  const loaded = address !== undefined && discounts.data !== undefined;
  const footer = <PayFooter {...{order, address, fault, loaded}} total={price.total} />;

  return (
    <ScreenBody offlineText={t('booking.offline')} footer={footer}>
      <Card gap={10}>
        <Summary
          service={service}
          detail={gender ? t(`booking.therapist.${gender}`) : undefined}
          scheduledAt={scheduledAt}
          returnBy={scheduledAt && returnTime(category, {scheduledAt, sameDay})}
          address={address}
          notes={draft.notes}
        />
      </Card>
      <Notice
        tone="warning"
        text={
          nobodyTakingOffers
            ? t('booking.nobodyOnline')
            : !!scheduledAt && taken?.includes(scheduledAt) && t('booking.nobodyFree')
        }
      />
      <Loaded from={discounts} rows={1}>
        {() => (
          <Card>
            <Bill of={{...price, service, appliedDiscount}} />
          </Card>
        )}
      </Loaded>
      {service.pricingType === 'estimate' && (
        <Notice tone="primary" icon="clipboard-search-outline" text={t('booking.estimate.how')} />
      )}
      {price.total > 0 && (
        <Section title={t('booking.payWith')}>
          <Card list>
            <MethodChoice />
          </Card>
        </Section>
      )}
      {scheduledAt !== null && (
        <Notice
          bare
          tone="success"
          text={t(price.total > 0 ? 'booking.promisePaid' : 'booking.promise', {
            time: when.dayAndTime(freeChangeEnds({scheduledAt})),
          })}
        />
      )}
    </ScreenBody>
  );
}

export const ReviewScreen = ({route}: RouteProps<'Review'>) => (
  <OrderStep
    {...route.params}
    number={3}
    title={useWords().t('booking.reviewAndPay')}
    Step={Review}
  />
);
