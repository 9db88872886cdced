import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const ICON_SIZE = 36;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 52},
  iconColumn: {alignSelf: 'stretch', alignItems: 'center', gap: 3},
  connector: {flex: 1, width: 2, backgroundColor: colors.controlSelected},
  hidden: {opacity: 0},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: 2,
  },
  titles: {flexGrow: 1, maxWidth: '100%'},
});
