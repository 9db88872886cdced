import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from './useStore';

/** False while another screen or app is in front. Timers and animations stop then. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(state => state.app.isInForeground);
  return isFocused && isInForeground;
}
