import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
