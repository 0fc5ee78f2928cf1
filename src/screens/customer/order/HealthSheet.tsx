import {useState} from 'react';
import {chosenOptions, effectsOf, toggleOption, type Answers} from '../../../../domain/answers';
import type {Question} from '../../../../domain/model/catalogue';
import {Button, CheckRow, Column, Notice, Problem, Section, Sheet} from '../../../components';
import type {Progress} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {Effects, QuestionField, type AnswerProps} from './Questions';

interface Props extends AnswerProps {
  questions: Question[];
  progress?: Progress;
  onDone: (answers: Answers) => void;
  onClose: () => void;
}

const noneOf = (question: Question) => question.options.find(({exclusive}) => exclusive);

/** The health questions. With nothing ticked, the main button itself says "None of these apply". */
export function HealthSheet({questions, progress, onDone, onClose, ...asked}: Props) {
  const {service, answers, onChange} = asked;
  const {t, say} = useWords();
  const [tried, setTried] = useState(false);
  const lists = questions.filter(noneOf);
  const ticked = (question: Question) =>
    chosenOptions(question, answers).filter(({exclusive}) => !exclusive);

  const complete = {...answers};
  for (const question of lists.filter(list => ticked(list).length === 0)) {
    complete[question.id] = question.options.flatMap(({id, exclusive}) => (exclusive ? id : []));
  }
  const unanswered = questions.find(question => chosenOptions(question, complete).length === 0);
  const blocked = questions.some(question =>
    effectsOf(question, service, answers).some(({kind}) => kind === 'block'),
  );
  const anyTicked = lists.some(list => ticked(list).length > 0);

  const footer = (
    <>
      <Problem
        text={
          progress?.error ??
          (tried && unanswered && t('refusals.answerMissing', {text: say(unanswered.prompt)}))
        }
      />
      {blocked ? (
        <Button look="neutral" label={t('booking.health.goBack')} onPress={onClose} />
      ) : (
        <Button
          label={t(anyTicked ? 'booking.health.continue' : 'booking.health.none')}
          busy={progress?.busy}
          onPress={() => (unanswered ? setTried(true) : onDone(complete))}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('booking.health.title')} onClose={onClose} footer={footer}>
      <Notice bare icon="lock-outline" text={t('booking.health.private')} />
      {questions
        .filter(question => !noneOf(question))
        .map(question => (
          <QuestionField key={question.id} question={question} {...asked} />
        ))}
      {lists.map(question => (
        <Section key={question.id} title={say(question.prompt)}>
          <Column>
            {question.options
              .filter(({exclusive}) => !exclusive)
              .map(option => (
                <Column key={option.id} gap={4}>
                  <CheckRow
                    light
                    title={say(option.label)}
                    checked={ticked(question).includes(option)}
                    onChange={() =>
                      onChange({...answers, [question.id]: toggleOption(question, answers, option)})
                    }
                  />
                  {ticked(question).includes(option) && (
                    <Effects
                      question={question}
                      service={service}
                      answers={{[question.id]: [option.id]}}
                    />
                  )}
                </Column>
              ))}
          </Column>
        </Section>
      ))}
    </Sheet>
  );
}
