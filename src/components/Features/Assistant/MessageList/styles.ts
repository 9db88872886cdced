import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingBottom: spacing.sm},
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
