import * as z from 'zod';
import {idSchema} from './model/basics';
import type {RecordedAnswer, Service} from './model/booking';
import type {Category, Effect, Option, Question} from './model/catalogue';
import {MAX_ANSWER_LENGTH} from './policy';
import {appliesTo} from './pricing';
import {refuse} from './refusal';
import {HOUR} from './time';

/** By question id: the ids of the chosen options, or the text typed. Defaults may be left out. */
export const answersSchema = z.record(
  idSchema,
  z.union([z.string().trim().max(MAX_ANSWER_LENGTH), z.array(idSchema).max(20)]),
);
export type Answers = z.infer<typeof answersSchema>;

export const questionsFor = (category: Category, variantId: string): Question[] =>
  category.questions.filter(question => appliesTo(question, variantId));

export const isRequired = (question: Question): boolean =>
  question.options.length > 0 && !question.defaultOptionId;

export function chosenOptions(question: Question, answers: Answers): Option[] {
  const given = answers[question.id];
  const ids = Array.isArray(given) && given.length > 0 ? given : [question.defaultOptionId];
  return question.options.filter(({id}) => ids.includes(id));
}

/** The question's answer after a tap on one of its options. */
export function toggleOption(question: Question, answers: Answers, option: Option): string[] {
  if (question.type === 'one' || option.exclusive) return [option.id];
  const ids = chosenOptions(question, answers)
    .filter(({exclusive}) => !exclusive)
    .map(({id}) => id);
  return ids.includes(option.id) ? ids.filter(id => id !== option.id) : [...ids, option.id];
}

/** The blocks and warnings of an answer. `lead` is how far away the start is, once it is known. */
export function effectsOf(
  question: Question,
  service: Service,
  answers: Answers,
  lead = Infinity,
): Effect[] {
  const has = (addOnId: string) => service.addOns.some(({id}) => id === addOnId);
  return chosenOptions(question, answers)
    .flatMap(({effects = []}) => effects)
    .filter(
      effect =>
        appliesTo(effect, service.variantId) &&
        (!effect.withAddOnId || has(effect.withAddOnId)) &&
        (!effect.withoutAddOnId || !has(effect.withoutAddOnId)) &&
        (!effect.underHours || lead < effect.underHours * HOUR),
    )
    .filter(({message}, index, all) => all.findIndex(e => e.message.en === message.en) === index);
}

export const blocksOf = (
  category: Category,
  service: Service,
  answers: Answers,
  lead?: number,
): Effect[] =>
  questionsFor(category, service.variantId)
    .flatMap(question => effectsOf(question, service, answers, lead))
    .filter(({kind}) => kind === 'block');

export const genderOf = (category: Category, service: Service, answers: Answers) =>
  questionsFor(category, service.variantId)
    .flatMap(question => chosenOptions(question, answers))
    .find(({gender}) => gender)?.gender ?? null;

function checkAnswer(question: Question, answers: Answers): void {
  const given = answers[question.id];
  const chosen = chosenOptions(question, answers);
  const single = question.type === 'one' || chosen.some(({exclusive}) => exclusive);
  const fits =
    typeof given === 'string'
      ? question.type === 'text'
      : (given ?? []).every(id => chosen.some(option => option.id === id));
  if (!fits || (single && chosen.length > 1)) refuse('answerInvalid', question.prompt);
  if (isRequired(question) && chosen.length === 0) refuse('answerMissing', question.prompt);
}

/** Checks a booking's answers and words them for the record, with the health ones apart. */
export function recordAnswers(
  category: Category,
  service: Service,
  answers: Answers,
  lead: number,
) {
  const questions = questionsFor(category, service.variantId);
  questions.forEach(question => checkAnswer(question, answers));
  const [block] = blocksOf(category, service, answers, lead);
  if (block) refuse('answerBlocks', block.message);

  const record = (question: Question): RecordedAnswer => {
    const given = answers[question.id];
    const chosen = chosenOptions(question, answers);
    return {
      questionId: question.id,
      label: question.label,
      value: typeof given === 'string' ? given.trim() : chosen.map(({id}) => id),
      chosen: chosen.map(({label}) => label),
      warnings: effectsOf(question, service, answers, lead).map(({message}) => message),
      onOffer: chosen.flatMap(({onOffer}) => onOffer ?? []),
    };
  };
  const recorded = (health: boolean) =>
    questions
      .filter(question => !!question.health === health)
      .map(record)
      .filter(({value}) => value.length > 0);

  return {
    general: recorded(false),
    health: recorded(true),
    gender: genderOf(category, service, answers),
  };
}

export const answersFrom = (recorded: RecordedAnswer[]): Answers =>
  Object.fromEntries(recorded.map(({questionId, value}) => [questionId, value]));

/** Whether its answer narrows who may be matched. */
export const picksPro = ({options}: Question): boolean => options.some(({gender}) => gender);
