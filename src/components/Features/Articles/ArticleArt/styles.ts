import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  subject: {flex: 1},
});
