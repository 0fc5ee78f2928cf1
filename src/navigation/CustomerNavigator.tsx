import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {floatingTabBar, tabOptions} from '../components';
import {useOfflineCopy} from '../hooks/useBookings';
import {useWords} from '../hooks/useWords';
import {AccountScreen} from '../screens/common/account/AccountScreen';
import {AddressesScreen} from '../screens/customer/address/AddressesScreen';
import {AddressScreen} from '../screens/customer/address/AddressScreen';
import {BookingsScreen} from '../screens/customer/BookingsScreen';
import {HomeScreen} from '../screens/customer/home/HomeScreen';
import {BookingFormScreen} from '../screens/customer/order/BookingFormScreen';
import {ReviewScreen} from '../screens/customer/order/ReviewScreen';
import {ServiceScreen} from '../screens/customer/order/ServiceScreen';
import {BlockedProsScreen} from '../screens/customer/pros/BlockedProsScreen';
import {FavouritesScreen} from '../screens/customer/pros/FavouritesScreen';
import {ProPageScreen} from '../screens/customer/pros/ProPageScreen';
import {RateScreen} from '../screens/customer/pros/RateScreen';
import {RewardsScreen} from '../screens/customer/rewards/RewardsScreen';
import {BookingScreen} from '../screens/customer/status/BookingScreen';
import {accountScreens} from './accountScreens';
import {chatScreens} from './chatScreens';
import {Stack, STACK_OPTIONS, TAB_BACK} from './routes';
import type {CustomerTabParams} from './routes/customer';

const Tabs = createBottomTabNavigator<CustomerTabParams>();

function CustomerTabs() {
  const {t} = useWords();
  useOfflineCopy();
  return (
    <Tabs.Navigator tabBar={floatingTabBar} backBehavior={TAB_BACK}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('booking.tabs.home'), 'home-outline', 'home')}
      />
      <Tabs.Screen
        name="Bookings"
        component={BookingsScreen}
        options={tabOptions(t('booking.tabs.bookings'), 'calendar-check-outline', 'calendar-check')}
      />
      <Tabs.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={tabOptions(t('booking.tabs.favourites'), 'heart-outline', 'heart')}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={tabOptions(t('booking.tabs.account'), 'account-outline', 'account')}
      />
    </Tabs.Navigator>
  );
}

export default function CustomerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
      <Stack.Screen name="Service" component={ServiceScreen} />
      <Stack.Screen name="BookingForm" component={BookingFormScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Rate" component={RateScreen} />
      <Stack.Screen name="ProPage" component={ProPageScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="Address" component={AddressScreen} />
      <Stack.Screen name="Rewards" component={RewardsScreen} />
      <Stack.Screen name="BlockedPros" component={BlockedProsScreen} />
      {accountScreens}
      {chatScreens}
    </Stack.Navigator>
  );
}
