import {StyleSheet} from 'react-native';

const LABEL_WIDTH = 40;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  first: {width: '12.5%', minWidth: LABEL_WIDTH, textAlign: 'left'},
  inner: {flex: 1, textAlign: 'center'},
  last: {width: '12.5%', minWidth: LABEL_WIDTH, textAlign: 'right'},
});
