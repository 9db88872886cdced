import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme';

export const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget},
});
