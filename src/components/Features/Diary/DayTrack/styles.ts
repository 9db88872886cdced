import {StyleSheet} from 'react-native';
import {colors, entryColors, radii, spacing} from '../../../../theme';

const marker = {position: 'absolute', borderRadius: radii.full} as const;

export const styles = StyleSheet.create({
  track: {borderRadius: 6, backgroundColor: colors.surfaceInset},
  events: {height: 22, marginBottom: spacing.lg},
  pattern: {flex: 1, height: 16},
  sleep: {position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 6},
  feed: {...marker, top: 3, bottom: 3, width: 4, marginLeft: -1, backgroundColor: entryColors.feed},
  diaper: {
    ...marker,
    bottom: -11,
    width: 6,
    height: 6,
    marginLeft: -3,
    backgroundColor: entryColors.diaper,
  },
  now: {...marker, top: -3, bottom: -3, width: 2, backgroundColor: colors.textPrimary},
});
