import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {colors, sizes} from '../../../theme';
import Text from '../Text';
import {styles} from './styles';

type Props = {message: string | null | undefined};

/** Shows and announces an error. Renders nothing without a message. */
export default function FieldError({message}: Props): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <CircleAlertIcon size={sizes.iconSmall} color={colors.danger} />
      <Text role="alert" variant="bodySmall" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
