import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 1},
  value: {maxWidth: '45%'},
});
