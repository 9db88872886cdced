import {StyleSheet} from 'react-native';
import {colors, fonts, sizes, spacing, typography} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  number: {justifyContent: 'center', minHeight: sizes.control},
  regular: {fontFamily: fonts.bold, fontSize: typography.title2.fontSize, letterSpacing: 0},
  display: {fontFamily: fonts.light, fontSize: typography.display.fontSize, letterSpacing: 0},
  sizer: {padding: spacing.xs, opacity: 0},
  // The parent draws the focus outline.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'center',
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: {fontFamily: fonts.light},
  // The margins put the unit on the number's baseline.
  regularUnit: {marginTop: 6},
  displayUnit: {marginTop: spacing.xxl},
});
