import {StackActions, useNavigation} from '@react-navigation/native';
import {routes, type TabParamList} from '../constants/routes';

/** Returns a function that closes every screen above the tabs and selects a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return tab => navigation.dispatch(StackActions.popTo(routes.TABS, {screen: tab}));
}
