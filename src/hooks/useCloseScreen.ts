import {StackActions, useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen or sheet after a save, without the discard question. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  };
}
