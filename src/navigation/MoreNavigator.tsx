import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {routes, type StackParamList} from '../constants/routes';
import ArticlesScreen from '../screens/Articles/ArticlesScreen';
import MilestonesScreen from '../screens/Milestones/MilestonesScreen';
import MoreScreen from '../screens/Settings/MoreScreen';
import {getScreenOptions} from './screenOptions';

const Stack = createStackNavigator<StackParamList>();

/** The screens of the More tab that keep the tab bar. */
export default function MoreNavigator(): ReactElement {
  const options = getScreenOptions(useReducedMotion());
  return (
    <Stack.Navigator screenOptions={options.pushed}>
      <Stack.Screen name={routes.MORE_MENU} component={MoreScreen} />
      <Stack.Screen name={routes.MILESTONES} component={MilestonesScreen} />
      <Stack.Screen name={routes.ARTICLES} component={ArticlesScreen} />
    </Stack.Navigator>
  );
}
