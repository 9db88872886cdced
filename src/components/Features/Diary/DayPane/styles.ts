import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  actions: {gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
