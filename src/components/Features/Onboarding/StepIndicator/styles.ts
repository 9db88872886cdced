import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export const styles = StyleSheet.create({
  segments: {flexDirection: 'row', gap: 6},
  segment: {width: 36, height: 4, borderRadius: radii.full, backgroundColor: colors.fieldBorder},
  reached: {backgroundColor: colors.primary},
});
