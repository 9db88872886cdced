import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export const styles = StyleSheet.create({
  chart: {flexDirection: 'row', minHeight: 98},
  column: {flex: 1, alignItems: 'center', gap: 3},
  // Wider than a narrow column, so that a four-digit value does not wrap.
  value: {width: 44, textAlign: 'center', letterSpacing: -0.3},
  bar: {width: '60%', maxWidth: 28, height: 4, borderRadius: 7, borderWidth: 1.5},
  emptyBar: {borderWidth: 0, backgroundColor: colors.controlBackground},
});
