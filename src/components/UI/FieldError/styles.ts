import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs},
  message: {flex: 1},
});
