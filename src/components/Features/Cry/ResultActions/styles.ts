import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  logButton: {marginTop: spacing.sm},
  logged: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
});
