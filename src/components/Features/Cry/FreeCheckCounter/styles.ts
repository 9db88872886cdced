import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.fieldBorder},
  remaining: {backgroundColor: colors.primary},
  label: {flexShrink: 1, marginLeft: spacing.xs},
});
