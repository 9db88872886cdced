import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.sm},
  illustration: {flexGrow: 1, height: 160, maxHeight: 420, marginHorizontal: -spacing.xl},
  name: {fontSize: 44, lineHeight: 50, letterSpacing: -1},
  tagline: {alignSelf: 'center', maxWidth: 240},
  startButton: {marginTop: spacing.sm},
});
