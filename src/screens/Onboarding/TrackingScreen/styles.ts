import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  choices: {flexDirection: 'row', gap: spacing.md},
  choice: {flex: 1},
});
