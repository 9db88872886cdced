import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
