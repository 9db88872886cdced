import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  actions: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
