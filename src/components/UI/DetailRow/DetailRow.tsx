import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../Text';
import {styles} from './styles';

type Props = {label: string; value: string; isCompact?: boolean};

/** A label with its value at the end of the row. */
export default function DetailRow({label, value, isCompact = false}: Props): ReactElement {
  return (
    <View accessible style={[styles.row, !isCompact && styles.padded]}>
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodySmall" weight="semiBold" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}
