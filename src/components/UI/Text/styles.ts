import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
