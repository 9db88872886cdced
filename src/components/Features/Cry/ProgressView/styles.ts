import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  // As tall as LevelMeter, so the heading does not move.
  steps: {
    alignSelf: 'center',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 103,
  },
});
