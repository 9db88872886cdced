import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: {minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
});
