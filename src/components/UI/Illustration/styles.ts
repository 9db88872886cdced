import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  box: {overflow: 'hidden', pointerEvents: 'none'},
  art: {position: 'absolute'},
});
