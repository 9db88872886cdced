import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  control: {marginVertical: -spacing.xs},
  stackedControl: {marginBottom: spacing.md},
});
