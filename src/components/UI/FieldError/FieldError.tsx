import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import {type ComponentRef, type ReactElement, useContext, useRef} from 'react';
import {View} from 'react-native';
import {FormScrollContext} from '../../../context/FormScrollContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {colors, sizes} from '../../../theme';
import Text from '../Text';
import {styles} from './styles';

type Props = {message: string | null | undefined};

/** Shows, announces and scrolls to an error. Renders nothing without a message. */
export default function FieldError({message}: Props): ReactElement | null {
  const rowRef = useRef<ComponentRef<typeof View>>(null);
  const scrollIntoView = useContext(FormScrollContext);
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View ref={rowRef} onLayout={() => scrollIntoView(rowRef.current)} style={styles.row}>
      <CircleAlertIcon size={sizes.iconSmall} color={colors.danger} />
      <Text role="alert" variant="bodySmall" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
