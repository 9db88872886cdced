import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  heading: {gap: spacing.xs},
});
