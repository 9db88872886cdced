import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from '../theme';

type Layout = {
  isTwoPane: boolean;
  isLandscapeTablet: boolean;
  isShortScreen: boolean;
  /** Rows then stack their content, and secondary footers scroll with the page. */
  hasLargeText: boolean;
  screenMargin: number;
};

const SHORT_SCREEN_MAX_HEIGHT = 700;
const LARGE_TEXT_MIN_SCALE = 1.3;

export function useLayout(): Layout {
  const {width, height, fontScale} = useWindowDimensions();
  const isTwoPane = width >= sizes.twoPaneMinWidth;
  return {
    isTwoPane,
    isLandscapeTablet: isTwoPane && width > height,
    isShortScreen: height <= SHORT_SCREEN_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    screenMargin: isTwoPane ? spacing.xxxl : spacing.xl,
  };
}
