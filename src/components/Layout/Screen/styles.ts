import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  dimmer: {position: 'absolute', inset: 0, backgroundColor: colors.scrimLight},
  column: {alignSelf: 'center', width: '100%'},
  header: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
  content: {gap: spacing.md, paddingTop: spacing.xs},
  scrollContent: {paddingBottom: spacing.md},
  footer: {gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
