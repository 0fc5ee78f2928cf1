import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  effectsOf,
  isRequired,
  picksPro,
  questionsFor,
  type Answers,
} from '../../../../domain/answers';
import type {Category} from '../../../../domain/model/catalogue';
import {MAX_ANSWER_LENGTH} from '../../../../domain/policy';
import {addOnsFor} from '../../../../domain/pricing';
import {dayOf} from '../../../../domain/time';
import {
  Caption,
  Card,
  Column,
  Drawing,
  Notice,
  Problem,
  Row,
  ScreenBody,
  Text,
} from '../../../components';
import {useCategory} from '../../../hooks/useCatalogue';
import {useSteady} from '../../../hooks/useSteady';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {GUTTER, RADIUS, TILES} from '../../../theme';
import {AddOns, SameDaySwitch} from './AddOns';
import {Extras, optionalQuestions} from './Extras';
import {HealthSheet} from './HealthSheet';
import {OrderStep, PriceFooter, type StepProps} from './OrderStep';
import {answersFit, QuestionField} from './Questions';
import {VariantPicker} from './VariantPicker';

const Hero = memo(function Hero({category}: {category: Category}) {
  const {say} = useWords();
  return (
    <Row style={[styles.hero, {backgroundColor: TILES[category.art]}]}>
      <Column grow gap={2}>
        <Text kind="heading" colour="onTile">
          {say(category.headline)}
        </Text>
        <Caption colour="mutedOnTile">{say(category.blurb)}</Caption>
      </Column>
      <Drawing name={category.art} size={84} />
    </Row>
  );
});

function ServiceDetail({order}: StepProps) {
  const {category, variant, service, draft, edit} = order;
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const [askingHealth, setAskingHealth] = useState(false);
  const pickVariant = useSteady((variantId: string) => edit({variantId}));

  const questions = questionsFor(category, variant.id);
  const required = questions.filter(isRequired);
  const asked = {service, answers: draft.answers, onChange: (answers: Answers) => edit({answers})};

  const block = optionalQuestions(category, variant.id)
    .flatMap(question => effectsOf(question, service, draft.answers))
    .find(({kind}) => kind === 'block');
  const tooLong =
    !answersFit(draft.answers) &&
    t('refusals.tooLong', {field: t('common.fields.answers'), max: MAX_ANSWER_LENGTH});
  const problem = block ? say(block.message) : tooLong;

  function goOn(answers: Answers) {
    setAskingHealth(false);
    edit({answers});
    navigation.navigate('BookingForm', {categoryId: category.id});
  }

  const footer = (
    <>
      <Problem text={problem} />
      <PriceFooter
        order={order}
        caption={
          service.pricingType === 'estimate'
            ? t('booking.estimate.short')
            : category.returnHours
              ? t('booking.backIn', {
                  hours: category.returnHours[order.sameDay ? 'sameDay' : 'standard'],
                })
              : when.length(service.minutes)
        }
        label={t('booking.chooseTime')}
        disabled={!!problem}
        onPress={() => (required.length > 0 ? setAskingHealth(true) : goOn(draft.answers))}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Hero category={category} />
      <Notice tone="warning" text={order.stale && t(`booking.stale.${order.stale}`)} />
      <VariantPicker category={category} variant={variant} onPick={pickVariant} />
      {service.pricingType === 'estimate' && (
        <Notice tone="primary" icon="clipboard-search-outline" text={t('booking.estimate.how')} />
      )}
      {order.sameDayOffer && (
        <Card list>
          <SameDaySwitch
            returnHours={category.returnHours}
            surcharge={service.sameDaySurcharge}
            on={order.sameDay}
            onChange={on =>
              edit(
                order.sameDayOffer === 'return'
                  ? {sameDay: on}
                  : {day: on ? dayOf(order.now) : null, scheduledAt: null},
              )
            }
          />
        </Card>
      )}
      {questions.filter(picksPro).map(question => (
        <QuestionField key={question.id} question={question} {...asked} />
      ))}
      <AddOns
        addOns={addOnsFor(category, variant)}
        chosen={draft.addOnIds}
        onChange={addOnIds => edit({addOnIds})}
      />
      <Extras order={order} />
      {askingHealth && (
        <HealthSheet
          questions={required}
          {...asked}
          onDone={goOn}
          onClose={() => setAskingHealth(false)}
        />
      )}
    </ScreenBody>
  );
}

export function ServiceScreen({route: {params}}: RouteProps<'Service'>) {
  const {t, say} = useWords();
  const category = useCategory(params.categoryId).data;
  const title = category ? say(category.name) : t('booking.book');
  return <OrderStep {...params} number={1} title={title} Step={ServiceDetail} />;
}

const styles = StyleSheet.create({
  hero: {paddingHorizontal: GUTTER, paddingVertical: 10, borderRadius: RADIUS.card},
});
