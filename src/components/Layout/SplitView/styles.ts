import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', gap: spacing.xxl},
  divider: {width: 1, marginVertical: spacing.md, backgroundColor: colors.border},
});
