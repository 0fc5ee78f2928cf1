import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {floatingTabBar, tabOptions} from '../components';
import {useOfflineCopy} from '../hooks/useBookings';
import {useProOfflineCopy} from '../hooks/usePro';
import {useWords} from '../hooks/useWords';
import {Interruptions} from '../screens/pro/Interruptions';
import {JobScreen} from '../screens/pro/job/JobScreen';
import {JobsScreen} from '../screens/pro/jobs/JobsScreen';
import {accountScreens} from './accountScreens';
import {chatScreens} from './chatScreens';
import {Stack, STACK_OPTIONS} from './routes';
import type {ProTabParams} from './routes/pro';

const Tabs = createBottomTabNavigator<ProTabParams>();

function ProTabs() {
  const {t} = useWords();
  useOfflineCopy();
  useProOfflineCopy();
  return (
    <Tabs.Navigator tabBar={floatingTabBar} backBehavior="fullHistory">
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={tabOptions(t('pro.tabs.jobs'), 'briefcase-outline', 'briefcase')}
      />
    </Tabs.Navigator>
  );
}

export default function ProNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ProTabs" component={ProTabs} />
        <Stack.Screen name="Booking" component={JobScreen} />
        {accountScreens}
        {chatScreens}
      </Stack.Navigator>
      <Interruptions />
    </>
  );
}
