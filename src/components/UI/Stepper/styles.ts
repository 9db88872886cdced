import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  box: {gap: 0, paddingHorizontal: 0},
  displayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
});
