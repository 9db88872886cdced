import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  mainAction: {flex: 1},
});
