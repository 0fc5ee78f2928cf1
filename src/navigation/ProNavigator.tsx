import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {floatingTabBar, tabOptions} from '../components';
import {useOfflineCopy} from '../hooks/useBookings';
import {useProOfflineCopy} from '../hooks/usePro';
import {useWords} from '../hooks/useWords';
import '../i18n/proWords';
import {EarningsScreen} from '../screens/pro/earnings/EarningsScreen';
import {Interruptions} from '../screens/pro/Interruptions';
import {JobScreen} from '../screens/pro/job/JobScreen';
import {JobsScreen} from '../screens/pro/jobs/JobsScreen';
import {HomePinScreen} from '../screens/pro/profile/HomePinScreen';
import {ProfileScreen} from '../screens/pro/profile/ProfileScreen';
import {ReviewsScreen} from '../screens/pro/profile/ReviewsScreen';
import {HoursScreen} from '../screens/pro/schedule/HoursScreen';
import {ScheduleScreen} from '../screens/pro/schedule/ScheduleScreen';
import {accountScreens} from './accountScreens';
import {chatScreens} from './chatScreens';
import {Stack, STACK_OPTIONS, TAB_BACK} from './routes';
import type {ProTabParams} from './routes/pro';

const Tabs = createBottomTabNavigator<ProTabParams>();

function ProTabs() {
  const {t} = useWords();
  useOfflineCopy();
  useProOfflineCopy();
  return (
    <Tabs.Navigator tabBar={floatingTabBar} backBehavior={TAB_BACK}>
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={tabOptions(t('pro.tabs.jobs'), 'briefcase-outline', 'briefcase')}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={tabOptions(t('pro.tabs.schedule'), 'calendar-month-outline', 'calendar-month')}
      />
      <Tabs.Screen
        name="Earnings"
        component={EarningsScreen}
        options={tabOptions(t('pro.tabs.earnings'), 'wallet-outline', 'wallet')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={tabOptions(t('pro.tabs.profile'), 'account-outline', 'account')}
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
        <Stack.Screen name="MyHours" component={HoursScreen} />
        <Stack.Screen name="MyHomePin" component={HomePinScreen} />
        <Stack.Screen name="MyReviews" component={ReviewsScreen} />
        {accountScreens}
        {chatScreens}
      </Stack.Navigator>
      <Interruptions />
    </>
  );
}
