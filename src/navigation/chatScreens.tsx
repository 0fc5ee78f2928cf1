import {Suspense} from 'react';
import {InboxScreen} from '../screens/common/alerts/InboxScreen';
import {ChatScreen} from '../screens/common/chat/lazyChat';
import {StartScreen} from '../screens/common/StartScreen';
import {Stack} from './routes';

export const chatScreens = (
  <>
    <Stack.Screen
      name="Chat"
      component={ChatScreen}
      layout={({children}) => <Suspense fallback={<StartScreen />}>{children}</Suspense>}
    />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </>
);
