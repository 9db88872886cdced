import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.md, marginTop: spacing.xl},
  column: {flex: 1},
  tabletStatus: {alignSelf: 'center', gap: spacing.lg, width: '100%', maxWidth: 480},
  pane: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md},
});
