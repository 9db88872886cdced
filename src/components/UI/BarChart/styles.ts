import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export const MAX_BAR_HEIGHT = 56;

export const styles = StyleSheet.create({
  chart: {flexDirection: 'row', minHeight: MAX_BAR_HEIGHT + 38},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3},
  // Wider than a narrow column, so that a four-digit value does not wrap.
  value: {width: 44, textAlign: 'center', letterSpacing: -0.3},
  bar: {width: '60%', maxWidth: 28, minHeight: 4, borderRadius: 7, borderWidth: 1.5},
  emptyBar: {borderWidth: 0, backgroundColor: colors.controlBackground},
});
