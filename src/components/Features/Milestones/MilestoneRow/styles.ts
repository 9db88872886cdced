import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export const styles = StyleSheet.create({
  stageNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
});
