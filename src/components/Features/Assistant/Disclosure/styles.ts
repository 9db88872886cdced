import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  headerText: {flex: 1, gap: spacing.sm},
  sleepRow: {gap: spacing.sm, paddingVertical: spacing.md},
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 36,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
});
