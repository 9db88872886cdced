import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme';

export const MAX_BAR_WIDTH = 60;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
  bars: {alignItems: 'flex-end', gap: 3},
  track: {width: MAX_BAR_WIDTH},
  bar: {minWidth: 8, height: 8, borderRadius: radii.full},
});
