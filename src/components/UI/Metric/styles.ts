import {StyleSheet} from 'react-native';
import {radii} from '../../../theme';

export const styles = StyleSheet.create({
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: radii.full},
});
