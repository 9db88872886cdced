import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  status: {gap: spacing.md},
  pane: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.md},
});
