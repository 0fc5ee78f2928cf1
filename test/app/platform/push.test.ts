import notifee from '@notifee/react-native';
import {createNotifeePush} from '../../../dev/phone/notifeePush';

test('a message is shown by the system, on a channel that exists', async () => {
  await createNotifeePush().show('New job', 'Makati, 2 PM');
  const [{id}] = notifee.createChannel.mock.calls[0];
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{title: 'New job', body: 'Makati, 2 PM', android: {channelId: id}}],
  ]);
});

test('a handler hears messages until it stops, even with notifications refused', async () => {
  notifee.requestPermission.mockResolvedValueOnce({authorizationStatus: 0});
  const push = createNotifeePush();
  const handler = jest.fn();
  await push.register();
  const stop = push.onMessage(handler);
  await push.show('First', 'Heard');
  stop();
  await push.show('Second', 'Not heard');
  expect(notifee.requestPermission).toHaveBeenCalled();
  expect(handler.mock.calls).toEqual([[{title: 'First', body: 'Heard'}]]);
});
