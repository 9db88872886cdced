import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceInset,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  focused: {borderWidth: 2, borderColor: colors.primary},
  invalid: {borderWidth: 2, borderColor: colors.danger},
});
