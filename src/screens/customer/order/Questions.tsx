import {chosenOptions, effectsOf, toggleOption, type Answers} from '../../../../domain/answers';
import type {Service} from '../../../../domain/model/booking';
import type {Question} from '../../../../domain/model/catalogue';
import {MAX_ANSWER_LENGTH} from '../../../../domain/policy';
import {Caption, Chip, ChipGroup, Field, fits, Notice, Section} from '../../../components';
import {useWords} from '../../../hooks/useWords';

export interface AnswerProps {
  service: Service;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

type Props = AnswerProps & {question: Question};

export const answersFit = (answers: Answers): boolean =>
  Object.values(answers).every(
    answer => typeof answer !== 'string' || fits(answer, MAX_ANSWER_LENGTH),
  );

/** What an answer warns of, or why it stops the booking. */
export function Effects({question, service, answers}: Omit<Props, 'onChange'>) {
  const {say} = useWords();
  return effectsOf(question, service, answers).map(({kind, message}) => (
    <Notice key={message.en} tone={kind === 'block' ? 'danger' : 'warning'} text={say(message)} />
  ));
}

/** A question that is answered by chips or by typing. */
export function QuestionField(props: Props) {
  const {question, answers, onChange} = props;
  const {say} = useWords();
  const given = answers[question.id];
  const chosen = chosenOptions(question, answers);
  const prompt = say(question.prompt);
  const hint = question.hint && say(question.hint);
  const many = question.type === 'many';
  const answer = (value: Answers[string]) => onChange({...answers, [question.id]: value});

  return (
    <Section title={prompt}>
      {question.type === 'text' ? (
        <Field
          hideLabel
          label={prompt}
          limit={MAX_ANSWER_LENGTH}
          value={typeof given === 'string' ? given : ''}
          onChangeText={answer}
        />
      ) : (
        <ChipGroup label={prompt} many={many}>
          {question.options.map(option => (
            <Chip
              key={option.id}
              many={many}
              label={say(option.label)}
              selected={chosen.includes(option)}
              onPress={() => answer(toggleOption(question, answers, option))}
            />
          ))}
        </ChipGroup>
      )}
      {!!hint && <Caption>{hint}</Caption>}
      <Effects {...props} />
    </Section>
  );
}
