import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const MAX_CIRCLES_SIZE = 350;

export const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md},
  centered: {justifyContent: 'center', gap: spacing.xxl},
  heading: {gap: spacing.xs},
  circles: {flexGrow: 1, height: 190, maxHeight: MAX_CIRCLES_SIZE},
  layer: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});
