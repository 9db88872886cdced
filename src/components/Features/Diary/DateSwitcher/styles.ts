import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md},
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
