import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  art: {aspectRatio: 700 / 320},
  text: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
