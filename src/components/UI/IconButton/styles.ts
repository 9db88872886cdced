import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.controlBackground},
  plain: {backgroundColor: colors.transparent},
});
