import TrashIcon from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {colors, sizes} from '../../../../theme';
import ConfirmationSheet from '../../../Modals/ConfirmationSheet';
import IconButton from '../../../UI/IconButton';

type Props = {onConfirm: () => void};

export default function UnmarkButton({onConfirm}: Props): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={TrashIcon}
        iconColor={colors.danger}
        size={sizes.control}
        label={t('milestones.unmark.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={t('milestones.unmark.title')}
          body={t('milestones.unmark.body')}
          confirmLabel={t('milestones.unmark.confirm')}
          cancelLabel={t('milestones.unmark.cancel')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
