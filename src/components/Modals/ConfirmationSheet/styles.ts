import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  message: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs},
  halo: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
