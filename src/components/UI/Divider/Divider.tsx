import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

export default function Divider(): ReactElement {
  return <View style={styles.divider} />;
}
