import {BackHandler, Keyboard} from 'react-native';
import {customerJourneys} from './customerJourneys';
import {
  closeApp,
  front,
  launch,
  phoneWith,
  pressBack,
  sees,
  sheets,
  tap,
  type,
  world,
} from './phone';
import {workJourneys} from './workJourneys';

phoneWith('android');

describe('customers', customerJourneys);
describe('pros and staff', workJourneys);

test('Back closes a sheet, then goes back a screen, and then leaves the app', async () => {
  const leave = jest.spyOn(BackHandler, 'exitApp');
  await launch(await world.customer());
  await tap('Massage', 'Choose a time');
  expect(sheets()).toHaveLength(1);
  await pressBack();
  sees('Step 1 of 3');
  await pressBack();
  sees('What do you need?');
  expect(leave).not.toHaveBeenCalled();
  await pressBack();
  expect(leave).toHaveBeenCalled();
});

test('Back from any tab goes to the first, and not through every tab that was opened', async () => {
  await launch(await world.customer());
  await tap('Bookings', 'Account');
  await pressBack();
  sees('What do you need?');
});

test('Back from a code returns to the number that it was sent to', async () => {
  await launch(await world.customer(), 'ginhawa://account/phone');
  await type('Mobile number', '0917 123 4567');
  await tap('Send me a code');
  sees('+63 917 123 4567');
  await pressBack();
  expect(front().getByLabelText('Mobile number')).toHaveDisplayValue('0917 123 4567');
});

test('the keyboard closes before a new screen or sheet, which would not know to keep clear of it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launch(await world.customer(), 'ginhawa://book/cleaning');
  await tap('Choose a time');
  expect(dismiss).toHaveBeenCalledTimes(1);
  await tap('Calendar');
  expect(dismiss).toHaveBeenCalledTimes(2);
});

test('an app that was closed while its owner read the code opens on the code', async () => {
  await launch(null);
  await type('Mobile number', '0917 123 4567');
  await tap('Send me a code');
  await closeApp();
  await launch(null);
  sees('+63 917 123 4567');
});

test('Back from a changed profile asks first', async () => {
  await launch(await world.customer(), 'ginhawa://account/profile');
  await type('Full name', 'Bea Reyes');
  await pressBack();
  sees('Leave without saving?');
  await tap('Discard changes');
  sees('What do you need?');
});
