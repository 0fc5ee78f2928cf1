import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {effectsOf, isRequired, questionsFor, type Answers} from '../../../../domain/answers';
import type {Category} from '../../../../domain/model/catalogue';
import {MAX_ANSWER_LENGTH} from '../../../../domain/policy';
import {addOnsFor} from '../../../../domain/pricing';
import {dayOf} from '../../../../domain/time';
import {
  Caption,
  Card,
  Column,
  Divider,
  Drawing,
  Icon,
  ListRow,
  Notice,
  Problem,
  Row,
  ScreenBody,
  Text,
} from '../../../components';
import {useSteady} from '../../../hooks/useSteady';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {GUTTER, RADIUS, TILES} from '../../../theme';
import {AboutSheet} from './AboutSheet';
import {AddOns, SameDaySwitch} from './AddOns';
import {HealthSheet} from './HealthSheet';
import {OrderStep, PriceFooter, type StepProps} from './OrderStep';
import {PhotoQuestion} from './PhotoQuestion';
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
  const [sheet, setSheet] = useState<'about' | 'health' | null>(null);
  const pickVariant = useSteady((variantId: string) => edit({variantId}));

  const questions = questionsFor(category, variant.id);
  const required = questions.filter(isRequired);
  const matching = questions.filter(({options}) => options.some(({gender}) => gender));
  const optional = questions.filter(question => ![...required, ...matching].includes(question));
  const [unfolded, setUnfolded] = useState(
    () => order.photos.length > 0 || optional.some(({id}) => id in draft.answers),
  );
  const asked = {service, answers: draft.answers, onChange: (answers: Answers) => edit({answers})};

  const block = optional
    .flatMap(question => effectsOf(question, service, draft.answers))
    .find(({kind}) => kind === 'block');
  const tooLong =
    !answersFit(draft.answers) &&
    t('refusals.tooLong', {field: t('common.fields.answers'), max: MAX_ANSWER_LENGTH});
  const problem = block ? say(block.message) : tooLong;

  function goOn(answers: Answers) {
    setSheet(null);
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
        onPress={() => (required.length > 0 ? setSheet('health') : goOn(draft.answers))}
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
      {matching.map(question => (
        <QuestionField key={question.id} question={question} {...asked} />
      ))}
      <AddOns
        addOns={addOnsFor(category, variant)}
        chosen={draft.addOnIds}
        onChange={addOnIds => edit({addOnIds})}
      />

      <Card list>
        <ListRow
          icon="information-outline"
          title={t('booking.about.open')}
          onPress={() => setSheet('about')}
        />
        {optional.length > 0 && (
          <>
            <Divider />
            <ListRow
              icon="comment-text-outline"
              title={t('booking.more')}
              detail={t('booking.optional', {
                topics: optional.map(({label}) => say(label).toLowerCase()).join(', '),
              })}
              aria-expanded={unfolded}
              trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
              onPress={() => setUnfolded(!unfolded)}
            />
          </>
        )}
      </Card>
      {unfolded &&
        optional.map(question =>
          question.type === 'photo' ? (
            <PhotoQuestion key={question.id} prompt={say(question.prompt)} order={order} />
          ) : (
            <QuestionField key={question.id} question={question} {...asked} />
          ),
        )}

      {sheet === 'about' && <AboutSheet category={category} onClose={() => setSheet(null)} />}
      {sheet === 'health' && (
        <HealthSheet questions={required} {...asked} onDone={goOn} onClose={() => setSheet(null)} />
      )}
    </ScreenBody>
  );
}

export const ServiceScreen = ({route}: RouteProps<'Service'>) => (
  <OrderStep {...route.params} number={1} Step={ServiceDetail} />
);

const styles = StyleSheet.create({
  hero: {paddingHorizontal: GUTTER, paddingVertical: 10, borderRadius: RADIUS.card},
});
