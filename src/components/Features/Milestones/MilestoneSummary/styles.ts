import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl, marginBottom: spacing.xs},
  text: {flex: 1, gap: spacing.xs},
});
