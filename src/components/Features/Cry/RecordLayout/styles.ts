import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const MAX_CIRCLES_SIZE = 350;

export const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md},
  centered: {justifyContent: 'center', gap: spacing.xxl},
  landscape: {flexGrow: 1, flexDirection: 'row', gap: spacing.xxxl, paddingLeft: spacing.xxxl},
  details: {gap: spacing.md},
  tabletDetails: {gap: spacing.xxl},
  landscapeDetails: {flex: 2, justifyContent: 'center'},
  heading: {gap: spacing.xs},
  circles: {flexGrow: 1, height: 152, maxHeight: MAX_CIRCLES_SIZE},
  largeTextCircles: {height: 260},
  tabletCircles: {maxHeight: 560},
  landscapeCircles: {flex: 3},
  layer: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});
