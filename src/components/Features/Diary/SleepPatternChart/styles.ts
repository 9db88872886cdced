import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

const WEEKDAY_WIDTH = 36;

export const styles = StyleSheet.create({
  card: {gap: 6, paddingVertical: spacing.md},
  header: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginBottom: spacing.xs},
  title: {flexGrow: 1},
  legend: {flexDirection: 'row', gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  swatch: {width: 8, height: 8, marginRight: 6, borderRadius: radii.full},
  weekday: {width: WEEKDAY_WIDTH},
  axis: {paddingLeft: WEEKDAY_WIDTH},
});
