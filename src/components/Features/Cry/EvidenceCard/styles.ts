import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  sourceRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  halfWidth: {minWidth: '47%'},
  features: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
});
