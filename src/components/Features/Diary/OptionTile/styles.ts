import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: {flexDirection: 'row', alignItems: 'center', minHeight: 40, marginBottom: spacing.sm},
});
