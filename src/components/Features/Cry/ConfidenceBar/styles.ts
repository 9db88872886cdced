import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  container: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  track: {flex: 1, borderRadius: radii.full, backgroundColor: colors.controlBackground},
  fill: {height: 8, borderRadius: radii.full},
});
