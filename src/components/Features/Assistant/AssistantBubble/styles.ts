import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingRight: spacing.xl},
  bubble: {flexShrink: 1, paddingVertical: spacing.md, borderBottomLeftRadius: spacing.sm},
});
