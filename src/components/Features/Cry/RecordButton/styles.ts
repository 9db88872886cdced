import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  button: {justifyContent: 'center', borderRadius: radii.full},
  content: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl},
});
