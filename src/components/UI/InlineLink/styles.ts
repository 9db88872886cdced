import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.md,
  },
  label: {flexShrink: 1, paddingVertical: spacing.md},
});
