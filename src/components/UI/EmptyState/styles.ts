import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
  // Yoga ignores a vertical flexBasis inside a scroll view, so the base size is a height.
  illustration: {flexGrow: 1, height: 88, maxHeight: 250},
  title: {alignSelf: 'center'},
  text: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.md,
  },
});
