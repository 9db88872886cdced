import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  // With large text or on a narrow screen, the label wraps under the icon.
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
});
