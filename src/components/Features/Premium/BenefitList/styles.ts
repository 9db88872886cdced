import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  list: {alignSelf: 'center', gap: spacing.sm, maxWidth: '100%'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flexShrink: 1},
});
