import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  pressed: {opacity: 0.85, transform: [{scale: 0.97}]},
  disabled: {opacity: 0.4},
});
