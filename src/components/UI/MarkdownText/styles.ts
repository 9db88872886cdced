import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  body: {gap: spacing.sm},
  bodyLarge: {gap: spacing.md},
  heading: {marginTop: spacing.sm},
  rows: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  bullet: {justifyContent: 'center'},
  listItem: {flexShrink: 1, gap: spacing.xs},
  cell: {flex: 1},
  strong: {fontFamily: fonts.bold},
  // No italic face is bundled.
  emphasis: {fontFamily: fonts.semiBold},
});
