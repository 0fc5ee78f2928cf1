import {memo, useState} from 'react';
import {isRequired, picksPro, questionsFor} from '../../../../domain/answers';
import type {Category, Question} from '../../../../domain/model/catalogue';
import {Card, Divider, Icon, ListRow} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {AboutSheet} from './AboutSheet';
import type {StepProps} from './OrderStep';
import {PhotoQuestion} from './PhotoQuestion';
import {QuestionField} from './Questions';

export const optionalQuestions = (category: Category, variantId: string): Question[] =>
  questionsFor(category, variantId).filter(each => !isRequired(each) && !picksPro(each));

interface LinksProps {
  category: Category;
  topics: string;
  unfolded: boolean;
  onFold: (unfolded: boolean) => void;
}

const Links = memo(function Links({category, topics, unfolded, onFold}: LinksProps) {
  const {t} = useWords();
  const [about, setAbout] = useState(false);
  return (
    <Card list>
      <ListRow
        icon="information-outline"
        title={t('booking.about.open')}
        onPress={() => setAbout(true)}
      />
      {!!topics && (
        <>
          <Divider />
          <ListRow
            icon="comment-text-outline"
            title={t('booking.more')}
            detail={t('booking.optional', {topics})}
            aria-expanded={unfolded}
            trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
            onPress={() => onFold(!unfolded)}
          />
        </>
      )}
      {about && <AboutSheet category={category} onClose={() => setAbout(false)} />}
    </Card>
  );
});

/** What the service includes, and the optional questions, which stay folded until they are wanted. */
export function Extras({order: {category, service, draft, photos, edit}}: StepProps) {
  const {say} = useWords();
  const questions = optionalQuestions(category, draft.variantId);
  const topics = questions.map(({label}) => say(label).toLowerCase()).join(', ');
  const [unfolded, setUnfolded] = useState(
    () => photos.length > 0 || questions.some(({id}) => id in draft.answers),
  );
  return (
    <>
      <Links category={category} topics={topics} unfolded={unfolded} onFold={setUnfolded} />
      {unfolded &&
        questions.map(question =>
          question.type === 'photo' ? (
            <PhotoQuestion
              key={question.id}
              categoryId={category.id}
              prompt={say(question.prompt)}
              photos={photos}
            />
          ) : (
            <QuestionField
              key={question.id}
              question={question}
              service={service}
              answers={draft.answers}
              onChange={answers => edit({answers})}
            />
          ),
        )}
    </>
  );
}
