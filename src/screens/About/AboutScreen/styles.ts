import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  identity: {alignItems: 'center', marginBottom: spacing.sm},
  appIcon: {
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  disclaimerHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  disclaimerTitle: {flex: 1},
});
