import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {styles} from './styles';

type Props = {left: ReactNode; right: ReactNode};

/** Two columns that scroll together on a tablet. On a phone, `left` is above `right`. */
export default function Columns({left, right}: Props): ReactElement {
  const {isTwoPane} = useLayout();
  const columnStyle = [styles.stack, isTwoPane && styles.column];
  return (
    <View style={isTwoPane ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}
