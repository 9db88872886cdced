import {StyleSheet} from 'react-native';
import {colors, radii, spacing, typography} from '../../../../theme';
import {PLAN_CARD_HEIGHT} from '../PlanCard/styles';

export const styles = StyleSheet.create({
  column: {gap: spacing.sm},
  button: {marginVertical: spacing.xs},
  // As tall as the longest terms, so changing the plan does not move the cards.
  terms: {minHeight: 3 * typography.caption.lineHeight},
  skeletonCard: {justifyContent: 'center', height: PLAN_CARD_HEIGHT},
  skeletonLine: {width: 150, height: 10, borderRadius: radii.full, backgroundColor: colors.surface},
  skeletonTitle: {width: 80, height: 14, backgroundColor: colors.controlBackground},
});
