import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors} from '../../../theme';
import {styles} from './styles';

/** Marks a premium item. The item's own accessible name must say that it is locked. */
export default function LockBadge(): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      <LockIcon size={14} color={colors.primary} />
    </View>
  );
}
