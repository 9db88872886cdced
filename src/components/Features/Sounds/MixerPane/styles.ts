import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  card: {flex: 1, marginBottom: spacing.sm},
  controls: {gap: spacing.md},
});
