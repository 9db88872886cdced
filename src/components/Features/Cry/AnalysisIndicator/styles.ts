import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  indicator: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
