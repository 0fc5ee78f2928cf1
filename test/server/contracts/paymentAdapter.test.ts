/** What the server counts on from any `PaymentService`. docs/adapters.md says how to run it on yours. */
import {randomBytes, randomUUID} from 'node:crypto';
import {GatewayRefusal} from '../../../functions/src/core/ports';
import {once, sandboxFrom} from './sandbox';
import {openGateway} from './standIns';

const sandbox = sandboxFrom('PAYMENT_SANDBOX', openGateway);

/** With centavos, so that an adapter that rounds to pesos shows itself. */
const AMOUNT = 1234_56;
const CLOCK_SLACK = 10 * 60_000;

const newKey = () => randomBytes(10).toString('hex');
const checkoutRequest = method => ({
  paymentId: `${randomBytes(12).toString('hex')}_${randomUUID()}`,
  amount: AMOUNT,
  method,
  description: 'GH-7K2M · Regular cleaning, 1 bedroom',
  returnUrl: 'https://ginhawa.example/booking/1',
});

const lookUp = (paymentId, isFinished) => once(() => sandbox.service.lookUp(paymentId), isFinished);

async function afterPage(method, decision = 'pay') {
  const request = checkoutRequest(method);
  const {url} = await sandbox.service.createCheckout(request);
  await sandbox.visitPage({...request, url}, decision);
  return lookUp(request.paymentId, ({state}) => state !== 'open');
}

/** Repeats the request while it is pending, as the server does. */
const refund = (paymentId, amount, key = newKey()) =>
  once(
    () => sandbox.service.refund({paymentId, key, amount}),
    ({refunds}) => refunds[key] !== 'pending',
  );

describe('a payment page', () => {
  test('is unknown until it is made, and then open and unpaid', async () => {
    const request = checkoutRequest('gcash');
    const {paymentId} = request;
    expect(await sandbox.service.lookUp(paymentId)).toBeNull();
    expect((await sandbox.service.createCheckout(request)).url).toMatch(/^https:\/\//);
    expect(await sandbox.service.lookUp(paymentId)).toEqual({
      ...{paymentId, amount: AMOUNT, state: 'open', paidAt: null, refunds: {}},
      providerRef: expect.any(String),
    });
  });

  test('is the same page when asked for twice at once, and again later', async () => {
    const request = checkoutRequest('card');
    const ask = () => sandbox.service.createCheckout(request);
    const [first, second] = await Promise.all([ask(), ask()]);
    expect([second, await ask()]).toEqual([first, first]);
  });

  test.each([
    ['card', 'held'],
    ['gcash', 'paid'],
    ['grabpay', 'paid'],
  ])('paid by %s is %s, with the time in epoch milliseconds', async (method, state) => {
    const report = await afterPage(method);
    expect(report).toMatchObject({state, amount: AMOUNT, providerRef: expect.stringMatching(/./)});
    expect(Math.abs(report.paidAt - Date.now())).toBeLessThan(CLOCK_SLACK);
  });

  test('that is reported as declined can never be paid', async () => {
    const request = checkoutRequest('card');
    const page = {...request, ...(await sandbox.service.createCheckout(request))};
    const declined = {state: 'declined', paidAt: null};
    await sandbox.visitPage(page, 'decline');
    expect(await lookUp(page.paymentId, ({state}) => state !== 'open')).toMatchObject(declined);
    await Promise.allSettled([sandbox.visitPage(page, 'pay')]);
    expect(await sandbox.service.lookUp(page.paymentId)).toMatchObject(declined);
  });
});

test.each([
  ['capture', 'paid', 'release'],
  ['release', 'released', 'capture'],
])('after a %s, repeated or not, a hold is %s and a %s is refused', async (call, state, other) => {
  const {paymentId, paidAt} = await afterPage('card');
  const request = {paymentId, key: newKey(), amount: AMOUNT};
  await sandbox.service[call](request);
  await lookUp(paymentId, report => report.state !== 'held');
  expect(await sandbox.service[call](request)).toMatchObject({state, paidAt, amount: AMOUNT});
  await expect(sandbox.service[other]({...request, key: newKey()})).rejects.toThrow(GatewayRefusal);
});

describe('a refund', () => {
  test('is reported under its key from the moment it is taken', async () => {
    const {paymentId} = await afterPage('gcash');
    const key = newKey();
    const reply = await sandbox.service.refund({paymentId, key, amount: 200_00});
    for (const report of [reply, await sandbox.service.lookUp(paymentId)]) {
      expect(report).toMatchObject({state: 'paid', amount: AMOUNT});
      expect(report.refunds).toEqual({[key]: expect.stringMatching(/^(pending|done)$/)});
    }
  });

  test('is made once for a key, however often it is asked for', async () => {
    const {paymentId} = await afterPage('gcash');
    const [first, rest] = [newKey(), newKey()];
    await Promise.all([refund(paymentId, 200_00, first), refund(paymentId, 200_00, first)]);
    await refund(paymentId, 200_00, first);
    const {refunds} = await refund(paymentId, AMOUNT - 200_00, rest);
    expect(refunds).toEqual({[first]: 'done', [rest]: 'done'});
  });

  test('is refused for more than is left, or for a page that was never paid', async () => {
    const {paymentId} = await afterPage('grabpay');
    await refund(paymentId, 1000_00);
    await expect(refund(paymentId, AMOUNT - 1000_00 + 1)).rejects.toThrow(GatewayRefusal);
    const unpaid = await afterPage('gcash', 'decline');
    await expect(refund(unpaid.paymentId, AMOUNT)).rejects.toThrow(GatewayRefusal);
  });
});

describe('a webhook', () => {
  const read = ({body, headers}) => sandbox.service.readWebhook(Buffer.from(body), headers);
  let paid, webhook;
  beforeAll(async () => {
    paid = await afterPage('gcash');
    webhook = await once(async () => {
      for (const each of await sandbox.webhooks()) {
        const report = await read(each);
        if (report?.paymentId === paid.paymentId && report.state === 'paid') return each;
      }
    }, Boolean);
  });

  test('says what a look-up says', async () => {
    expect(await read(webhook)).toEqual(paid);
  });

  test.each([
    ['a changed body', () => ({...webhook, body: `${webhook.body} `})],
    ['no signature', () => ({...webhook, headers: {}})],
    ['no body', () => ({...webhook, body: ''})],
  ])('with %s reads as null', async (_, altered) => {
    expect(await read(altered())).toBeNull();
  });
});
