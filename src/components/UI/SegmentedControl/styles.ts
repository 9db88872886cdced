import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

const MIN_SEGMENT_WIDTH = 82;

export const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceInset},
  target: {minWidth: MIN_SEGMENT_WIDTH, minHeight: sizes.touchTarget, padding: spacing.xs},
  stretchedTarget: {flexGrow: 1, flexBasis: MIN_SEGMENT_WIDTH},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.controlSelected},
});
