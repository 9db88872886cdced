import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  grow: {flexGrow: 1},
});
