import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs},
  item: {flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs},
  text: {flex: 1},
});
