/** What the server counts on from any `SmsService`. docs/adapters.md says how to run it on yours. */
import {randomBytes} from 'node:crypto';
import {once, sandboxFrom} from './sandbox';
import {openSms} from './standIns';

const sandbox = sandboxFrom('SMS_SANDBOX', openSms);

const newKey = () => randomBytes(10).toString('hex');
const send = (text, key = newKey()) => sandbox.service.send({key, to: sandbox.number, text});

/** The texts that carry `mark`, once one that was sent after them has arrived. */
async function arrivedWith(mark) {
  const last = newKey();
  await send(last);
  const texts = await once(
    () => sandbox.textsTo(sandbox.number),
    all => all.includes(last),
  );
  return texts.filter(text => text.includes(mark));
}

test.each([
  ['a sign-in code', '012345 is your Ginhawa code.'],
  ['a peso sign and an ñ', '₱1,200.00 · Parañaque'],
  ['more than one segment', `${'May bagong trabaho. '.repeat(9)}https://ginhawa.example/jobs`],
])('a text with %s arrives whole and unchanged', async (_, words) => {
  const mark = newKey();
  await send(`${mark} ${words}`);
  expect(await arrivedWith(mark)).toEqual([`${mark} ${words}`]);
});

test('a key sends one text, whether it is repeated at once or later', async () => {
  const key = newKey();
  await Promise.all([send(key, key), send(key, key)]);
  await send(key, key);
  expect(await arrivedWith(key)).toEqual([key]);
});

test('the same words under another key are another text', async () => {
  const text = newKey();
  await send(text);
  await send(text);
  expect(await arrivedWith(text)).toEqual([text, text]);
});
