import type {ReactElement} from 'react';
import {View} from 'react-native';
import {collapseQuantityParts, type QuantityPart} from '../../../../../i18n/formatDuration';
import Quantity from '../../../../UI/Quantity';
import Text from '../../../../UI/Text';
import {styles} from './styles';

type Props = {label: string; parts: QuantityPart[]};

/** A duration in a ring. Only its first number is large, so that "24 min 08 s" fits. */
export default function SleepDial({label, parts}: Props): ReactElement {
  return (
    <View style={styles.halo}>
      <View accessible style={styles.dial}>
        <Text variant="bodySmall" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Quantity size="display" isTabular align="center" parts={collapseQuantityParts(parts)} />
      </View>
    </View>
  );
}
