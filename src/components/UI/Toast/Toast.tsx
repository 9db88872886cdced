import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {ToastContent} from '../../../hooks/useShowToast';
import {colors, sizes} from '../../../theme';
import Button from '../Button';
import Text from '../Text';
import {styles} from './styles';

type Props = ToastContent & {onHide: () => void};

const TONES = {
  success: {Icon: CircleCheckIcon, color: colors.success},
  info: {Icon: InfoIcon, color: colors.primary},
  danger: {Icon: CircleAlertIcon, color: colors.danger},
};

export default function Toast({message, tone = 'success', action, onHide}: Props): ReactElement {
  const {Icon, color} = TONES[tone];
  useAnnouncement(message);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Icon size={sizes.icon} color={color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}
