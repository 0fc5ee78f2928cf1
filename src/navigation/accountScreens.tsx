import {lazy, Suspense, type ReactNode} from 'react';
import {Screen, Skeleton} from '../components';
import {AccountScreen} from '../screens/common/account/AccountScreen';
import {Stack} from './routes';

const ArticleScreen = lazy(() => import('../screens/common/account/ArticleScreen'));
const ContactScreen = lazy(() => import('../screens/common/account/ContactScreen'));
const DeleteAccountScreen = lazy(() => import('../screens/common/account/DeleteAccountScreen'));
const ProfileScreen = lazy(() => import('../screens/common/account/ProfileScreen'));

const LOADING = (
  <Screen title="">
    <Skeleton />
  </Screen>
);

const whenLoaded = ({children}: {children: ReactNode}) => (
  <Suspense fallback={LOADING}>{children}</Suspense>
);

export const legalScreens = (
  <Stack.Group screenLayout={whenLoaded}>
    <Stack.Screen name="Terms" component={ArticleScreen} />
    <Stack.Screen name="Privacy" component={ArticleScreen} />
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group screenLayout={whenLoaded}>
    <Stack.Screen name="Settings" component={AccountScreen} />
    <Stack.Screen name="ChangeProfile" component={ProfileScreen} />
    <Stack.Screen name="ChangePhone" component={ContactScreen} />
    <Stack.Screen name="ChangeEmail" component={ContactScreen} />
    <Stack.Screen name="ChangePassword" component={ContactScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Help" component={ArticleScreen} />
    <Stack.Screen name="Credits" component={ArticleScreen} />
    {legalScreens}
  </Stack.Group>
);
