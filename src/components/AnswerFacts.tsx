import type {RecordedAnswer} from '../../domain/model/booking';
import {useWords} from '../hooks/useWords';
import {Fact} from './Rows';

/** A booking's answers, one to a line. */
export function AnswerFacts({answers}: {answers: RecordedAnswer[]}) {
  const {say} = useWords();
  return answers.map(({questionId, label, value, chosen}) => (
    <Fact
      key={questionId}
      label={say(label)}
      value={typeof value === 'string' ? value : chosen.map(say).join(', ')}
    />
  ));
}
