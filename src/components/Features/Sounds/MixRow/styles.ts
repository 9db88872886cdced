import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flexShrink: 1},
});
