import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  panes: {flexDirection: 'row', gap: spacing.xxl},
  reader: {flex: 1, gap: spacing.md},
  art: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    height: 240,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  diary: {width: 400, maxWidth: '50%', marginBottom: spacing.md},
  diaryHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  diaryTitle: {flexGrow: 1},
});
