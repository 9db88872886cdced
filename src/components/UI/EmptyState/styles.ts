import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
  illustration: {flexGrow: 1, flexBasis: 88, maxHeight: 250},
  text: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.md,
  },
});
