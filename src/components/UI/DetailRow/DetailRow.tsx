import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import Text from '../Text';
import {styles} from './styles';

type Props = {label: string; value: string; isCompact?: boolean};

/** A label with its value at the end of the row, or under it with large text. */
export default function DetailRow({label, value, isCompact = false}: Props): ReactElement {
  const {hasLargeText} = useLayout();
  return (
    <View accessible style={[!hasLargeText && styles.row, !isCompact && styles.padded]}>
      <Text variant="bodySmall" color="textSecondary" style={!hasLargeText && styles.label}>
        {label}
      </Text>
      <Text variant="bodySmall" weight="semiBold" style={!hasLargeText && styles.value}>
        {value}
      </Text>
    </View>
  );
}
