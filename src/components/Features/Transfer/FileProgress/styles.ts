import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  progress: {gap: spacing.md, marginTop: spacing.sm, marginHorizontal: spacing.xxxl},
  track: {overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.controlBackground},
  fill: {height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary},
});
