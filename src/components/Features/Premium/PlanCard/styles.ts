import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const PLAN_CARD_HEIGHT = 68;

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_CARD_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives way to the wider border, so selection does not move the text.
  selectedCard: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceInset,
  },
  radio: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: {borderColor: colors.primary, backgroundColor: colors.primary},
  description: {flex: 1},
  price: {maxWidth: '45%'},
});
