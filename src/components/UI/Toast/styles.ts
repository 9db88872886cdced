import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '90%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surfaceBar,
  },
  message: {flex: 1, padding: spacing.md},
});
