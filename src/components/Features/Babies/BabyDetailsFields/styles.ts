import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  pretermCard: {gap: 0, marginTop: spacing.xs, paddingVertical: spacing.xs},
  dueDate: {paddingBottom: spacing.md},
});
