import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 0},
});
