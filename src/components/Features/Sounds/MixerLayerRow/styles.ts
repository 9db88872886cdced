import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
  control: {flex: 1, marginLeft: spacing.md},
  // The slider's touch target overlaps the labels.
  labels: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs, marginBottom: -spacing.sm},
  title: {flex: 1},
});
