import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xs},
  suggestion: {flexGrow: 1, paddingHorizontal: spacing.sm},
  caution: {gap: spacing.xs, paddingTop: spacing.xs},
});
