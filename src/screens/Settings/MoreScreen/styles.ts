import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  column: {gap: spacing.md},
  panes: {flexDirection: 'row', gap: spacing.xxl},
  pane: {flex: 1},
});
