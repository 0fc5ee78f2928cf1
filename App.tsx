import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Toasts} from './src/components';
import {launchLinkOnce} from './src/navigation/linking';
import {RootNavigator} from './src/navigation/RootNavigator';
import {providePlatform} from './src/platform/current';
import type {Platform} from './src/platform/types';
import {CrashScreen} from './src/screens/common/CrashScreen';
import {watchConnection} from './src/store/connection';
import {usePreferences} from './src/store/preferences';
import {answers, watchSession} from './src/store/session';
import {ThemeContext, THEMES} from './src/theme';

export default function App({platform}: {platform: Platform}) {
  providePlatform(platform);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchSession(), []);

  const [launchLink] = useState(launchLinkOnce);
  const system = useColorScheme();
  const appearance = usePreferences(preferences => preferences.appearance);
  const dark = (appearance === 'system' ? system : appearance) === 'dark';

  return (
    <ThemeContext value={dark ? THEMES.dark : THEMES.light}>
      <QueryClientProvider client={answers}>
        <SafeAreaProvider>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={platform.reportCrash}>
            <RootNavigator launchLink={launchLink} />
          </ErrorBoundary>
          <Toasts />
        </SafeAreaProvider>
      </QueryClientProvider>
    </ThemeContext>
  );
}
