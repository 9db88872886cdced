import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  tabletContent: {justifyContent: 'center', gap: spacing.xxl, maxWidth: 1000},
});
