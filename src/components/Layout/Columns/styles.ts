import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.xxl},
  column: {flex: 1},
});
