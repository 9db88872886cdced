import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textSecondary},
  thumbOn: {backgroundColor: colors.onAccent},
});
