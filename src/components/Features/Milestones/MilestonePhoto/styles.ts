import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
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
