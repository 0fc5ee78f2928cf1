import {httpsCallable} from 'firebase/functions';
import {providePlatform} from '../../src/platform/current';
import {call} from '../../src/services/api';
import {serverNow} from '../../src/services/clock';

jest.mock('firebase/functions', () => ({httpsCallable: jest.fn()}));

test.each([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])('the later of two calls sets the clock, when their replies come %s', async (_, order) => {
  const [replies, times] = [[], [1_000_000, 9_000_000]];
  providePlatform({firebase: {}});
  jest.spyOn(Date, 'now').mockReturnValue(0);
  httpsCallable.mockReturnValue(() => new Promise(reply => replies.push(reply)));
  const calls = times.map(() => call('accounts', 'hello', {}));
  for (const index of order) {
    replies[index]({data: {now: times[index]}});
    await calls[index];
  }
  expect(serverNow()).toBe(9_000_000);
});
