import {useIsFocused} from '@react-navigation/native';
import {selectIsInForeground} from '../redux/selectors/appSelectors';
import {useAppSelector} from './useStore';

/** False while another screen or app is in front. Timers and animations stop then. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  return isFocused && isInForeground;
}
