import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget},
  side: {alignItems: 'flex-end', minWidth: sizes.touchTarget},
  center: {flex: 1, alignItems: 'center'},
});
