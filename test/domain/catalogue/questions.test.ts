import {
  blocksOf,
  effectsOf,
  isRequired,
  questionsFor,
  recordAnswers,
  toggleOption,
} from '../../../domain/answers';
import {HOUR} from '../../../domain/time';
import {choose, VARIANTS} from './choices';

const WELL = {health: ['none']};

function record(variantId, answers, lead = 96 * HOUR) {
  const {category, service} = choose(variantId);
  return recordAnswers(category, service, answers, lead);
}

/** Every single answer that has an effect of this kind, by question. */
function answersThat(kind, variantId, addOnIds) {
  const {category, service} = choose(variantId, addOnIds);
  const entries = questionsFor(category, variantId).map(question => [
    question.id,
    question.options
      .map(({id}) => id)
      .filter(id =>
        effectsOf(question, service, {[question.id]: [id]}).some(effect => effect.kind === kind),
      )
      .join(' '),
  ]);
  return Object.fromEntries(entries.filter(([, ids]) => ids));
}

const NO_MASSAGE = 'pregnant fever blood-clot surgery';
const GENTLE_MASSAGE = 'heart diabetes blood-thinners osteoporosis cancer';
const DYE = [
  {health: 'reacted scalp under-16'},
  {health: 'pregnant', 'patch-test': 'yes not-yet', treatments: 'rebond bleach henna'},
];

test.each([
  ['cleaning-regular-1br', [], {}, {entry: 'key'}],
  ['laundry-fold-8kg', [], {}, {handover: 'front-desk'}],
  [
    'nails-manicure-classic',
    [],
    {health: 'wound'},
    {'nails-now': 'gel acrylic', health: 'diabetes'},
  ],
  [
    'nails-mani-pedi-gel',
    ['gel-removal'],
    {health: 'gel-allergy wound'},
    {'nails-now': 'acrylic', health: 'diabetes'},
  ],
  ['hair-cut-salon', [], {}, {}],
  ['hair-colour-roots', [], ...DYE],
  ['hair-highlights', [], ...DYE],
  ['massage-thai-60', ['foot-massage'], {health: NO_MASSAGE}, {health: GENTLE_MASSAGE}],
  [
    'massage-thai-60',
    ['hot-stones'],
    {health: `${NO_MASSAGE} ${GENTLE_MASSAGE}`},
    {health: GENTLE_MASSAGE},
  ],
  [
    'waxing-full-legs',
    [],
    {health: 'isotretinoin sunburn retinoid'},
    {health: 'wax-allergy diabetes pregnant', 'last-shave': 'recently'},
  ],
  ['aircon-window-1', [], {}, {symptoms: 'wont-start burning', permit: 'not-filed'}],
  [
    'aircon-split-2',
    [],
    {},
    {symptoms: 'wont-start burning', 'outdoor-part': 'no-access', permit: 'not-filed'},
  ],
  [
    'aircon-repair',
    [],
    {},
    {symptoms: 'burning', 'outdoor-part': 'no-access', permit: 'not-filed'},
  ],
])(
  '%s with add-ons %j is blocked by %j and warns of %j',
  (variantId, addOnIds, blocks, warnings) => {
    expect(answersThat('block', variantId, addOnIds)).toEqual(blocks);
    expect(answersThat('warn', variantId, addOnIds)).toEqual(warnings);
  },
);

test('only safety questions are required, and no default blocks a booking', () => {
  for (const {category, variant} of VARIANTS) {
    const required = questionsFor(category, variant.id)
      .filter(isRequired)
      .map(({id}) => id);
    const dye = /^hair-(colour|highlights)/.test(variant.id) && ['health', 'patch-test'];
    expect(required).toEqual(dye || (/^(massage|waxing)/.test(variant.id) ? ['health'] : []));
    expect(blocksOf(category, choose(variant.id).service, {})).toEqual([]);
  }
});

test('a block refuses the booking with its reason and what to do instead', () => {
  expect(() => record('nails-pedicure-gel', {health: ['gel-allergy']})).toThrow(
    expect.objectContaining({
      code: 'answerBlocks',
      params: {
        en: expect.stringMatching(/allergy.*Choose Classic/),
        fil: expect.stringContaining('Classic'),
      },
    }),
  );
});

test('colour without a patch test needs 72 hours', () => {
  const answers = {...WELL, 'patch-test': ['not-yet']};
  expect(() => record('hair-colour-short', answers, 72 * HOUR - 1)).toThrow('answerBlocks');
  expect(record('hair-colour-short', answers, 72 * HOUR).health[1].warnings).toHaveLength(1);
});

test('a burning smell says to switch off, and Repair is suggested once', () => {
  const [{warnings}] = record('aircon-window-1', {symptoms: ['wont-start', 'burning']}).general;
  expect(warnings.map(({en}) => en)).toEqual([
    expect.stringContaining('Repair'),
    expect.stringContaining('breaker'),
  ]);
});

test.each(['massage-swedish-60', 'waxing-brazilian'])(
  'a therapist preference on %s narrows matching',
  variantId => {
    const genderFor = therapist => record(variantId, {...WELL, therapist}).gender;
    expect([[], ['any'], ['woman'], ['man']].map(genderFor)).toEqual([null, null, 'woman', 'man']);
  },
);

test('pets are worded for the offer', () => {
  const {general} = record('cleaning-deep-2br', {pets: ['dog', 'cat']});
  expect(general.flatMap(({onOffer}) => onOffer).map(({en}) => en)).toEqual([
    'Has a dog',
    'Has a cat',
  ]);
});

test.each([
  ['nails-foot-spa', ['health']],
  ['hair-highlights', ['health', 'patch-test']],
  ['massage-shiatsu-90', ['health']],
  ['waxing-underarms', ['health']],
])('%s keeps %j apart as health answers', (variantId, questionIds) => {
  const {general, health} = record(variantId, {...WELL, 'patch-test': ['yes']});
  expect(health.map(({questionId}) => questionId)).toEqual(questionIds);
  expect(general.filter(({questionId}) => questionIds.includes(questionId))).toEqual([]);
});

test.each([
  [{}, 'answerMissing'],
  [{health: []}, 'answerMissing'],
  [{health: ['none', 'diabetes']}, 'answerInvalid'],
  [{health: ['sunburn']}, 'answerInvalid'],
  [{health: 'none'}, 'answerInvalid'],
  [{...WELL, therapist: ['woman', 'man']}, 'answerInvalid'],
])('a massage with answers %j is refused as %s', (answers, code) => {
  expect(() => record('massage-swedish-60', answers)).toThrow(code);
});

test('"None" clears the other choices, and they clear it', () => {
  const pets = choose('cleaning-deep-1br').category.questions.find(({id}) => id === 'pets');
  const [none, dog] = pets.options;
  expect(toggleOption(pets, {pets: ['dog', 'cat']}, none)).toEqual(['none']);
  expect(toggleOption(pets, {pets: ['none']}, dog)).toEqual(['dog']);
  expect(toggleOption(pets, {pets: ['dog', 'cat']}, dog)).toEqual(['cat']);
});
