import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  title: {flexGrow: 1},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  // Narrower than a default chip, so five fit on a 360-point screen.
  option: {paddingHorizontal: spacing.xs},
});
