import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  opaqueBar: {backgroundColor: colors.backgroundTop},
  art: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: {paddingHorizontal: spacing.xl},
});
