import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  pane: {flex: 1},
  content: {gap: spacing.sm, paddingBottom: spacing.md},
});
