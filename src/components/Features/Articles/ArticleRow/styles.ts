import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  thumbnail: {width: 64, height: 64, marginVertical: -spacing.xs, borderRadius: radii.field},
});
