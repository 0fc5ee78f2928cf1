import pLimit from 'p-limit';
import {signedWebhook} from '../../dev/standIns/gateway';
import {api, REFUSAL_CODES} from '../../domain/api';
import {attempt, Refusal} from '../../domain/refusal';
import {parse, tidy} from '../../functions/src/core/input';
import {modelOf} from '../support/models';
import {sharedScene} from './access/scene';
import {fieldsLeftOut, spoiled} from './access/spoil';
import {REQUESTS} from './access/table';

const {world, story, send, call, undo} = sharedScene();
const limit = pLimit(16);
const ONE_FOR_EACH_ACTION = new Map(REQUESTS.map(row => [row.name, row]));

/** What is wrong with a success: it must store sound documents, and leave other people's alone. */
function harmOf(caller, written) {
  const unrelated = new RegExp(
    `^((users|customers)/bystander|(bookings|payments|cases|ratings)/${story.unrelated})`,
  );
  return Object.entries(written).flatMap(([path, data]) => [
    ...(caller !== 'staff' && unrelated.test(path) ? [`changed ${path}`] : []),
    ...(/\\u(0000|d[89a-f])/.test(JSON.stringify(data)) ? [`stored broken text in ${path}`] : []),
    ...((data && modelOf(path)?.safeParse(data).error?.issues) ?? []).map(
      issue => `stored a bad ${issue.path.join('.')} in ${path}`,
    ),
  ]);
}

function faultsOf(caller, {impossible}, answer, {written, effects, failures}) {
  if (failures.length > 0) return [`logged ${JSON.stringify(failures)}`];
  if (answer === 'done') return impossible ? ['was accepted'] : harmOf(caller, written);
  if (!REFUSAL_CODES.includes(answer)) return [`threw ${answer}`];
  // A wrong guess at a code is counted, as a rate limit is.
  const counted = effect => answer === 'codeWrong' && effect.startsWith('codes/');
  return effects.filter(effect => !counted(effect)).map(effect => `was refused after ${effect}`);
}

test.each([...ONE_FOR_EACH_ACTION.values()])(
  '$name meets bad input in any field with a clean refusal or a harmless success',
  async ({name, may: [caller], inputFor}) => {
    const [subject, action] = name.split('.');
    const schema = api[subject][action].input;
    const valid = inputFor(story, caller);
    expect(fieldsLeftOut(schema, valid)).toEqual([]);

    const tries = spoiled(valid, {
      'another person': 'bystander',
      "another's booking": story.unrelated,
      "another's payment": story.unrelatedPaymentId,
    });
    // Those that are sure to be refused can't disturb each other, so they go at once.
    const malformed = tries.filter(
      ({input, impossible}) =>
        impossible || attempt(() => parse(schema, tidy(input))) instanceof Refusal,
    );
    const oneByOne = tries.filter(each => !malformed.includes(each)).map(each => [each]);

    const faults = [];
    for (const batch of [malformed, ...oneByOne]) {
      const answers = await Promise.all(batch.map(({input}) => limit(call, caller, name, input)));
      const aftermath = await undo();
      for (const [index, each] of batch.entries()) {
        faults.push(
          ...faultsOf(caller, each, answers[index], aftermath).map(
            fault => `${each.what} ${fault}`,
          ),
        );
      }
    }
    expect(faults).toEqual([]);
    expect({}).not.toHaveProperty('polluted');
  },
  // A category has a hundred fields, which makes some 3,000 calls.
  300_000,
);

test('a request that names no action of its subject is refused', async () => {
  const names = ['', 'submit', 'constructor', '__proto__', 'toString', 7, null, ['hello']];
  for (const request of [
    undefined,
    null,
    'hello',
    [],
    {},
    ...names.map(action => ({action, input: {}})),
  ]) {
    expect(await send('owner', 'accounts', request)).toBe('badInput');
  }
});

test('fields that an action does not declare are never stored', async () => {
  const smuggle = value =>
    Array.isArray(value)
      ? value.map(smuggle)
      : value && typeof value === 'object'
        ? {
            smuggled: 'smuggled',
            ...Object.fromEntries(Object.entries(value).map(([key, item]) => [key, smuggle(item)])),
          }
        : value;
  for (const {
    name,
    may: [caller],
    inputFor,
  } of REQUESTS) {
    const answer = await call(caller, name, smuggle(inputFor(story, caller)));
    const stored = JSON.stringify((await undo()).written);
    expect({name, answer, stored}).toEqual({
      name,
      answer: 'done',
      stored: expect.not.stringContaining('smuggled'),
    });
  }
});

test('a text that was cut in the middle of an emoji is kept, less the broken half', async () => {
  const verdict = {
    bookingId: story.completed,
    stars: 5,
    tags: [],
    comment: 'Salamat 🙏🙏'.slice(0, -1),
  };
  await call('owner', 'rewards.rate', verdict);
  expect((await undo()).written[`ratings/${story.completed}`].comment).toBe('Salamat 🙏');
});

test('a category whose every text is within its limit, but whose whole is too large, is refused', async () => {
  const category = ONE_FOR_EACH_ACTION.get('staff.saveCategory').inputFor();
  const longest = {en: '₱'.repeat(600), fil: '₱'.repeat(600)};
  const variants = Array.from({length: 100}, (_, index) => ({
    ...(category.variants[index] ?? {...category.variants[0], id: `variant-${index}`}),
    ...{name: longest, option: longest, hint: longest},
  }));
  const answer = await call('staff', 'staff.saveCategory', {...category, variants});
  expect({answer, ...(await undo())}).toMatchObject({answer: 'tooLong', effects: []});
});

test('a signed webhook about a payment that is not ours is refused', async () => {
  const report = {providerRef: 'x', amount: 1000_00, state: 'paid', paidAt: 1, refunds: {}};
  for (const paymentId of [
    '',
    '_x',
    'a/b',
    '..',
    '__x__',
    'constructor',
    null,
    `${story.unpaid}_x`,
  ]) {
    await expect(world.deliver(signedWebhook({...report, paymentId}))).toBeRefused('notFound');
  }
  expect((await undo()).effects).toEqual([]);
});
