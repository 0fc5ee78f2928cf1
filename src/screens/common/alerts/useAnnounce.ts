import {NavigationContainerRefContext} from '@react-navigation/native';
import {use, useEffect} from 'react';
import {AppState} from 'react-native';
import {showToast, type IconName} from '../../../components';
import {platform} from '../../../platform/current';
import type {PushMessage} from '../../../platform/types';
import type {Tone} from '../../../theme';
import {goTo, type Destination} from './kinds';

interface News extends PushMessage {
  icon: IconName;
  tone: Tone;
  destination: Destination;
}

/** A push service tells its listeners of the app's own messages too, which have had their toast. */
let lastPushed: PushMessage | undefined;

export function showPush(message: PushMessage): void {
  const {push, reportCrash} = platform();
  lastPushed = message;
  push?.show(message.title, message.body).catch(reportCrash);
}

/** Registers with the push service, if one was handed in, and shows what it brings to an open app. */
export function usePushService(): void {
  useEffect(() => {
    const {push, reportCrash} = platform();
    push?.register().catch(reportCrash);
    return push?.onMessage(({title, body}) => {
      if (title === lastPushed?.title && body === lastPushed.body) return;
      showToast({title, body, icon: 'bell-outline', tone: 'primary'});
    });
  }, []);
}

/** Tells the user, unless they are looking at the very screen that the news leads to. */
export function useAnnounce(): (news: News) => void {
  const navigation = use(NavigationContainerRefContext);
  return ({destination, ...message}) => {
    const route: {name: string; params?: Destination['params']} | undefined =
      navigation?.getCurrentRoute();
    const there =
      route?.name === destination.name && route.params?.bookingId === destination.params?.bookingId;
    if (there && AppState.currentState === 'active') return;
    showPush(message);
    showToast({...message, onPress: () => navigation?.dispatch(goTo(destination))});
  };
}
