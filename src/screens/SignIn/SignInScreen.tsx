import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import type {SignInStepParamList} from './signInSteps';

const Steps = createNativeStackNavigator<SignInStepParamList>();

/** A stack, so that Android Back and the iOS swipe return from the code to the address. */
export const SignInScreen = () => (
  <Steps.Navigator screenOptions={{headerShown: false}}>
    <Steps.Screen name="Email" component={EmailStep} />
    <Steps.Screen name="Code" component={CodeStep} />
  </Steps.Navigator>
);
