import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {lazy, Suspense, useState} from 'react';
import {useAccount, UserContext} from '../hooks/useUser';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {LiveLayer} from '../screens/common/LiveLayer';
import {StartScreen} from '../screens/common/StartScreen';
import {useTheme} from '../theme';
import {linkingFor, takeWaitingState, type Audience, type LaunchLink} from './linking';

const NAVIGATORS = {
  signedOut: lazy(() => import('./AuthNavigator')),
  customer: lazy(() => import('./CustomerNavigator')),
  pro: lazy(() => import('./ProNavigator')),
  staff: lazy(() => import('./StaffNavigator')),
};

const DOCUMENT_TITLE = {formatter: () => 'Ginhawa'};

function Navigation({audience, launchLink}: {audience: Audience; launchLink: LaunchLink}) {
  const {dark, colours} = useTheme();
  const [linking] = useState(() => linkingFor(audience, launchLink));
  const [initialState] = useState(() => takeWaitingState(audience));
  const base = dark ? DarkTheme : DefaultTheme;
  const Navigator = NAVIGATORS[audience];

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      fallback={<StartScreen />}
      documentTitle={DOCUMENT_TITLE}
      theme={{...base, colors: {...base.colors, background: colours.background}}}
    >
      <Suspense fallback={<StartScreen />}>
        <Navigator />
        {(audience === 'customer' || audience === 'pro') && <LiveLayer />}
      </Suspense>
    </NavigationContainer>
  );
}

/** The account's role decides the first screen. */
export function RootNavigator({launchLink}: {launchLink: LaunchLink}) {
  const account = useAccount();
  const user = account.data;
  if (user === undefined) return <StartScreen account={account} />;
  const audience = user?.role ?? 'signedOut';
  return (
    <UserContext value={user}>
      {user?.name === '' ? (
        <WelcomeScreen />
      ) : (
        <Navigation key={`${audience} ${user?.id}`} audience={audience} launchLink={launchLink} />
      )}
    </UserContext>
  );
}
