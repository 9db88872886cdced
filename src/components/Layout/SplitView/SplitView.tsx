import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {
  left: ReactNode;
  right: ReactNode;
  /** The left pane's share of the width. */
  leftFraction?: number;
  hasDivider?: boolean;
};

export default function SplitView({
  left,
  right,
  leftFraction = 0.5,
  hasDivider = true,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={{flex: leftFraction}}>{left}</View>
      {hasDivider && <View style={styles.divider} />}
      <View style={{flex: 1 - leftFraction}}>{right}</View>
    </View>
  );
}
