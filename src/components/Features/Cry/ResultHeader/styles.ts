import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
  topRow: {flexDirection: 'row', alignItems: 'flex-end'},
  closeButton: {marginBottom: spacing.xs},
});
