import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: spacing.lg},
});
