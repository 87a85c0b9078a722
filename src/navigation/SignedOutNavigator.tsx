import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {SCREEN_OPTIONS, Stack} from './stack';

export const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Navigator>
);
