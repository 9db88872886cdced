import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  introduction: {gap: 6, paddingVertical: spacing.xs},
  title: {maxWidth: 255},
});
