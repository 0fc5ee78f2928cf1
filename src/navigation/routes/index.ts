import type {LinkingOptions} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {Platform} from 'react-native';
import type {AccountParams} from './account';
import type {AuthParams} from './auth';
import type {ChatParams} from './chat';
import type {CustomerParams} from './customer';
import type {ProParams} from './pro';
import type {StaffParams} from './staff';

/** Every screen of every role, since screens that roles share can lead into each. */
export type Params = AuthParams &
  AccountParams &
  ChatParams &
  CustomerParams &
  ProParams &
  StaffParams;

export type RouteProps<Name extends keyof Params> = NativeStackScreenProps<Params, Name>;

export type Links = NonNullable<LinkingOptions<Params>['config']>;

export const Stack = createNativeStackNavigator<Params>();

/** Each screen draws its own header. */
export const STACK_OPTIONS = {headerShown: false};

/** A browser's Back retraces every step. Android's goes to the first tab, and then leaves. */
export const TAB_BACK = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
