import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  emptyFrame: {
    justifyContent: 'center',
    minHeight: 116,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surfaceInset,
  },
  sources: {flexDirection: 'row'},
  source: {flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.sm},
});
