import notifee, {AndroidImportance} from '@notifee/react-native';
import type {PushService} from '../../src/platform/types';
import {createLocalPush} from '../standIns/push';

async function display(title: string, body: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'bookings',
    name: 'Bookings',
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    title,
    body,
    android: {channelId, pressAction: {id: 'default'}},
  });
}

export const createNotifeePush = (): PushService => ({
  ...createLocalPush(display),
  register: async () => void (await notifee.requestPermission()),
});
