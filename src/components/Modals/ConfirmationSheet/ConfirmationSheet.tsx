import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {colors} from '../../../theme';
import Button from '../../UI/Button';
import IconCircle from '../../UI/IconCircle';
import type {IconComponent} from '../../UI/icons';
import Text from '../../UI/Text';
import ModalSheet from '../ModalSheet';
import {styles} from './styles';

type Props = {
  title: string;
  body: string;
  icon?: IconComponent;
  confirmLabel: string;
  cancelLabel: string;
  /** Describes what the action affects. */
  children?: ReactNode;
  onConfirm: () => void;
  /** Unmount the sheet here. It is also called before `onConfirm`. */
  onClose: () => void;
};

/** Asks before a destructive action. It is open while it is mounted. */
export default function ConfirmationSheet({
  title,
  body,
  icon,
  confirmLabel,
  cancelLabel,
  children,
  onConfirm,
  onClose,
}: Props): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </>
  );

  return (
    <ModalSheet title={title} isHeaderHidden footer={footer} onClose={onClose}>
      <View style={styles.message}>
        {icon && (
          <View style={styles.halo}>
            <IconCircle icon={icon} color={colors.danger} isFilled size={64} />
          </View>
        )}
        <Text role="heading" variant="title2" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {body}
        </Text>
      </View>
      {children}
    </ModalSheet>
  );
}
