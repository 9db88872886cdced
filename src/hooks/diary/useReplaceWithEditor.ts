import {StackActions, useNavigation} from '@react-navigation/native';
import {routes, type StackParamList} from '../../constants/routes';

/** Returns a function that replaces the current sheet with an entry editor. A second tap is ignored. */
export function useReplaceWithEditor(): (params: StackParamList['EntryEditor']) => void {
  const navigation = useNavigation();
  return params => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace(routes.ENTRY_EDITOR, params));
    }
  };
}
