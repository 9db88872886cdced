import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  // The header keeps the idle view's full width.
  landscapeContent: {maxWidth: sizes.maxColumnWidth + 2 * spacing.xxxl},
});
