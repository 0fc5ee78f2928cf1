import {useEffect} from 'react';
import {CodeScreen} from '../screens/auth/CodeScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {legalScreens} from './accountScreens';
import {forgetLastScreen} from './linking';
import {Stack, STACK_OPTIONS} from './routes';

export default function AuthNavigator() {
  useEffect(() => forgetLastScreen(), []);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      {legalScreens}
    </Stack.Navigator>
  );
}
