import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceInset},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 82,
    minWidth: 82,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.controlSelected},
});
