import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {routes, type StackParamList} from '../constants/routes';
import BabyDetailsScreen from '../screens/Onboarding/BabyDetailsScreen';
import DisclaimerScreen from '../screens/Onboarding/DisclaimerScreen';
import TrackingScreen from '../screens/Onboarding/TrackingScreen';
import WelcomeScreen from '../screens/Onboarding/WelcomeScreen';
import RestoreScreen from '../screens/Transfer/RestoreScreen';
import {getScreenOptions} from './screenOptions';

const Stack = createStackNavigator<StackParamList>();

export default function OnboardingNavigator(): ReactElement {
  const options = getScreenOptions(useReducedMotion());
  return (
    <Stack.Navigator screenOptions={options.pushed}>
      <Stack.Screen name={routes.WELCOME} component={WelcomeScreen} />
      <Stack.Screen name={routes.BABY_DETAILS} component={BabyDetailsScreen} />
      <Stack.Screen name={routes.DISCLAIMER} component={DisclaimerScreen} />
      <Stack.Screen name={routes.TRACKING} component={TrackingScreen} />
      <Stack.Screen name={routes.RESTORE} component={RestoreScreen} />
    </Stack.Navigator>
  );
}
