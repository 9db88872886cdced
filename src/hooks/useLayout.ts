import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from '../theme';

export function useLayout(): {isTwoPane: boolean; screenMargin: number} {
  const isTwoPane = useWindowDimensions().width >= sizes.twoPaneMinWidth;
  return {isTwoPane, screenMargin: isTwoPane ? spacing.xxxl : spacing.xl};
}
