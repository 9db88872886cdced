import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {routes, type TabParamList} from '../constants/routes';
import {useTimeZoneReload} from '../hooks/useTimeZoneReload';
import CryScreen from '../screens/Cry/CryScreen';
import DiaryScreen from '../screens/Diary/DiaryScreen';
import SleepScreen from '../screens/Sleep/SleepScreen';
import SoundsScreen from '../screens/Sounds/SoundsScreen';
import MoreNavigator from './MoreNavigator';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export default function TabNavigator(): ReactElement {
  // No tab has a form, so a reload here discards no input.
  useTimeZoneReload();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false, animation: 'fade'}}>
      <Tab.Screen name={routes.CRY} component={CryScreen} />
      <Tab.Screen name={routes.DIARY} component={DiaryScreen} />
      <Tab.Screen name={routes.SLEEP} component={SleepScreen} />
      <Tab.Screen name={routes.SOUNDS} component={SoundsScreen} />
      <Tab.Screen name={routes.MORE} component={MoreNavigator} />
    </Tab.Navigator>
  );
}
