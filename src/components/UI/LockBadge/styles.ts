import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceBar,
  },
});
