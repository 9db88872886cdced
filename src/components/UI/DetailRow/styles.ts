import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  padded: {paddingVertical: 11},
  label: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
});
