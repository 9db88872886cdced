import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  container: {backgroundColor: colors.transparent},
});
