import {StyleSheet} from 'react-native';
import {spacing} from '../../../../../theme';

export const styles = StyleSheet.create({
  result: {alignItems: 'center', gap: spacing.xs},
});
