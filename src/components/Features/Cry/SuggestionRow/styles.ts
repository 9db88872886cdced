import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  button: {minWidth: 80, maxWidth: '45%', marginVertical: -spacing.xs},
});
