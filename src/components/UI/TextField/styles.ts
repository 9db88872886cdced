import {StyleSheet} from 'react-native';
import {colors, fonts, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  // FieldBox draws the focus outline. A lineHeight would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    maxHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: spacing.lg,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
