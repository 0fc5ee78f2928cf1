/** What the deployed functions say on the wire. */
import {stackPorts} from '../../dev/stack/environment';
import {functionUrl} from '../../dev/stack/ports';
import {signedWebhook} from '../../dev/standIns/gateway';
import {expect, test} from '../support/browser';

async function post(name, {body, headers = {}}) {
  const response = await fetch(functionUrl(stackPorts(), name), {method: 'POST', body, headers});
  return {status: response.status, text: await response.text()};
}
const AS_JSON = {'content-type': 'application/json'};

test('a refusal arrives as its code, its facts and the server’s time, and nothing more', async () => {
  const wish = {kind: 'phone', language: 'en'};
  for (const [subject, data, code, params] of [
    ['bookings', {action: 'cancel', input: {bookingId: 'any'}}, 'signedOut', {}],
    ['accounts', {action: 'sendSignInCode', input: {...wish, value: '12'}}, 'badPhone', {}],
    [
      'accounts',
      {action: 'sendSignInCode', input: {...wish, value: '9'.repeat(255)}},
      'tooLong',
      {field: 'value', max: 254},
    ],
    ['accounts', {action: 'sendSignInCode', input: wish}, 'badInput', {field: 'value'}],
    ['accounts', {action: 'constructor', input: {}}, 'badInput', {field: 'action'}],
    ['accounts', null, 'badInput', {field: 'request'}],
  ]) {
    const {status, text} = await post(subject, {body: JSON.stringify({data}), headers: AS_JSON});
    const details = {code, params, now: expect.any(Number)};
    expect({status, ...JSON.parse(text)}).toEqual({
      status: 400,
      error: {status: 'FAILED_PRECONDITION', message: code, details},
    });
  }
});

test('the webhook takes a payment only with the gateway’s signature on that very body', async ({
  world,
}) => {
  const {bookingId} = await world.submit(await world.customer());
  const [{id: paymentId, amount, createdAt: paidAt}] = await world.payments(bookingId);
  const genuine = signedWebhook({
    paymentId,
    amount,
    paidAt,
    providerRef: 'pay_1',
    state: 'paid',
    refunds: {},
  });
  const [[signature, value]] = Object.entries(genuine.headers);

  for (const forged of [
    {body: genuine.body},
    {body: genuine.body, headers: {[signature]: '0'.repeat(value.length)}},
    {...genuine, body: genuine.body.replace('pay_1', 'pay_2')},
    {...genuine, body: 'junk'},
    {...genuine, body: new Uint8Array([0, 255, 254])},
    {...genuine, body: undefined},
  ]) {
    expect(await post('paymentWebhook', forged)).toEqual({
      status: 400,
      text: '{"code":"notAllowed"}',
    });
  }
  expect((await world.booking(bookingId)).status).toBe('requested');

  const asJson = {...genuine, headers: {...genuine.headers, ...AS_JSON}};
  expect((await post('paymentWebhook', asJson)).status).toBe(204);
  expect((await world.booking(bookingId)).status).toBe('matching');
});
