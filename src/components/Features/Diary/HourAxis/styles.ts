import {StyleSheet} from 'react-native';

const LABEL_WIDTH = 40;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  first: {flex: 1, minWidth: LABEL_WIDTH, textAlign: 'left'},
  inner: {flex: 2, textAlign: 'center'},
  last: {flex: 1, minWidth: LABEL_WIDTH, textAlign: 'right'},
});
