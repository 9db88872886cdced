import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: spacing.xs},
});
