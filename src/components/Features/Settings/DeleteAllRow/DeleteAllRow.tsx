import TrashIcon from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppDispatch} from '../../../../hooks/useStore';
import {deleteAllData} from '../../../../redux/thunks/deletionThunks';
import {colors} from '../../../../theme';
import DeleteAllSheet from '../../../Modals/DeleteAllSheet';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';

export default function DeleteAllRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteData(): void {
    dispatch(deleteAllData()).catch(() =>
      showToast({message: t('settings.deletion.error'), tone: 'danger'}),
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={TrashIcon}
          iconColor={colors.danger}
          titleColor="danger"
          title={t('settings.deletion.open')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <DeleteAllSheet onConfirm={deleteData} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
