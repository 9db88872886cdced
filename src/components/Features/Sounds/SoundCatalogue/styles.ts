import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  catalogue: {flex: 1, gap: spacing.lg},
  grid: {marginHorizontal: -spacing.md / 2},
  cell: {paddingHorizontal: spacing.md / 2, paddingBottom: spacing.md},
});
