import {picksPro, questionsFor, type Answers} from '../../../../domain/answers';
import {MAX_NOTES_LENGTH} from '../../../../domain/policy';
import {addOnsFor, liveVariant, serviceFrom} from '../../../../domain/pricing';
import {Button, Field, Section, Sheet} from '../../../components';
import type {BookAgain} from '../../../hooks/useBookAgain';
import {useCategory} from '../../../hooks/useCatalogue';
import {fitTo} from '../../../hooks/useDraft';
import {useWords} from '../../../hooks/useWords';
import {AddOns} from '../order/AddOns';
import {QuestionField} from '../order/Questions';

function Choices({again}: {again: BookAgain}) {
  const {source, change} = again;
  const category = useCategory(source.service.categoryId).data;
  const variant = category && liveVariant(category, source.service.variantId);
  if (!variant) return null;

  const choice = fitTo(category, variant, again);
  const addOns = addOnsFor(category, variant).map(addOn => ({
    ...addOn,
    price: source.service.addOns.find(({id}) => id === addOn.id)?.price ?? addOn.price,
  }));
  const asked = {
    service: serviceFrom(category, choice),
    answers: choice.answers,
    onChange: (answers: Answers) => change({answers}),
  };
  return (
    <>
      <AddOns addOns={addOns} chosen={choice.addOnIds} onChange={addOnIds => change({addOnIds})} />
      {questionsFor(category, variant.id)
        // The pro is already chosen, and health is asked at the end.
        .filter(each => each.type !== 'photo' && !each.health && !picksPro(each))
        .map(question => (
          <QuestionField key={question.id} question={question} {...asked} />
        ))}
    </>
  );
}

export function RebookDetailsSheet({again, onClose}: {again: BookAgain; onClose: () => void}) {
  const {t} = useWords();
  return (
    <Sheet
      title={t('rebook.details')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Choices again={again} />
      <Section title={t('booking.notes')}>
        <Field
          multiline
          hideLabel
          label={t('booking.notes')}
          limit={MAX_NOTES_LENGTH}
          value={again.notes}
          onChangeText={notes => again.change({notes})}
        />
      </Section>
    </Sheet>
  );
}
