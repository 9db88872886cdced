import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: {backgroundColor: colors.surface},
  inset: {backgroundColor: colors.surfaceInset, borderColor: colors.transparent},
  highlight: {backgroundColor: colors.surfaceHighlight},
});
