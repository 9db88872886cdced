import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.sm,
    borderColor: colors.surfaceMessage,
    backgroundColor: colors.surfaceMessage,
  },
  failedBubble: {borderColor: colors.danger},
  failureRow: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.md},
  error: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs},
  errorText: {flexShrink: 1},
});
