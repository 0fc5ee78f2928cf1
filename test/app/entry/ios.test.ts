import {AccessibilityInfo} from 'react-native';
import {customerJourneys} from './customerJourneys';
import {after, launch, phoneWith, tap, world} from './phone';
import {workJourneys} from './workJourneys';

phoneWith('ios');

describe('customers', customerJourneys);
describe('pros and staff', workJourneys);

test('VoiceOver, which has no live regions, is told of a problem and of news', async () => {
  await world.pro();
  const bea = await world.customer();
  const id = await world.book(bea);
  await launch(bea, 'ginhawa://book/cleaning');
  await tap('Choose a time', 'Review');
  await after(() => world.accept(id));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [expect.stringMatching(/time/), {queue: true}],
    [expect.stringMatching(/^You have a pro/), {queue: true}],
  ]);
});
