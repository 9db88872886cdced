import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../../../theme';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surfaceInset,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 114,
    paddingHorizontal: 0,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
