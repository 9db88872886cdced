import {StyleSheet} from 'react-native';
import {radii} from '../../../theme';

export const styles = StyleSheet.create({
  halo: {padding: 6, borderRadius: radii.full},
});
