import {StyleSheet} from 'react-native';
import {spacing} from '../../../../../theme';

export const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  save: {flex: 1},
});
