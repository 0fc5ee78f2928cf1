import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {floatingTabBar, tabOptions} from '../components';
import {useWords} from '../hooks/useWords';
import '../i18n/staffWords';
import {useUnmatchedAlerts} from '../screens/staff/attention/useUnmatchedAlerts';
import {BookingPane} from '../screens/staff/bookings/BookingPane';
import {CategoryPane} from '../screens/staff/catalogue/CategoryPane';
import {OverviewPane} from '../screens/staff/money/OverviewPane';
import {PayoutPane} from '../screens/staff/money/PayoutPane';
import {ProPane} from '../screens/staff/pros/ProPane';
import {CommissionPane} from '../screens/staff/settings/CommissionPane';
import {LogPane} from '../screens/staff/settings/LogPane';
import {TeamPane} from '../screens/staff/settings/TeamPane';
import {deskLayout, paneLayout, SectionScreen} from '../screens/staff/shell/Desk';
import {useDesk} from '../screens/staff/shell/Pane';
import {accountScreens} from './accountScreens';
import {Stack, STACK_OPTIONS, TAB_BACK} from './routes';
import type {ConsoleTabParams} from './routes/staff';

const Tabs = createBottomTabNavigator<ConsoleTabParams>();

function ConsoleTabs() {
  const {t} = useWords();
  const desk = useDesk();
  return (
    <Tabs.Navigator tabBar={desk ? () => null : floatingTabBar} backBehavior={TAB_BACK}>
      <Tabs.Screen
        name="Attention"
        component={SectionScreen}
        options={tabOptions(t('staff.tabs.attention'), 'alert-circle-outline', 'alert-circle')}
      />
      <Tabs.Screen
        name="StaffBookings"
        component={SectionScreen}
        options={tabOptions(t('booking.tabs.bookings'), 'calendar-check-outline', 'calendar-check')}
      />
      <Tabs.Screen
        name="Pros"
        component={SectionScreen}
        options={tabOptions(
          t('staff.sections.Pros'),
          'account-hard-hat-outline',
          'account-hard-hat',
        )}
      />
      <Tabs.Screen
        name="More"
        component={SectionScreen}
        options={tabOptions(t('staff.tabs.more'), 'view-grid-outline', 'view-grid')}
      />
    </Tabs.Navigator>
  );
}

export default function StaffNavigator() {
  useUnmatchedAlerts();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={deskLayout}>
      <Stack.Screen name="Console" component={ConsoleTabs} />
      <Stack.Group screenLayout={paneLayout}>
        <Stack.Screen name="Catalogue" component={SectionScreen} />
        <Stack.Screen name="Refunds" component={SectionScreen} />
        <Stack.Screen name="Payouts" component={SectionScreen} />
        <Stack.Screen name="Overview" component={OverviewPane} />
        <Stack.Screen name="Booking" component={BookingPane} />
        <Stack.Screen name="Case" component={BookingPane} />
        <Stack.Screen name="Refund" component={BookingPane} />
        <Stack.Screen name="StaffPro" component={ProPane} />
        <Stack.Screen name="StaffCategory" component={CategoryPane} />
        <Stack.Screen name="StaffPayout" component={PayoutPane} />
        <Stack.Screen name="Commission" component={CommissionPane} />
        <Stack.Screen name="Team" component={TeamPane} />
        <Stack.Screen name="StaffLog" component={LogPane} />
      </Stack.Group>
      {accountScreens}
    </Stack.Navigator>
  );
}
