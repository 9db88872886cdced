import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  tile: {gap: spacing.sm},
  cover: {width: '100%', aspectRatio: 1, borderRadius: radii.card},
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  badge: {position: 'absolute', top: spacing.sm, right: spacing.sm},
  title: {marginHorizontal: -spacing.xs},
  check: {padding: 5, borderRadius: radii.full, backgroundColor: colors.primary},
});
