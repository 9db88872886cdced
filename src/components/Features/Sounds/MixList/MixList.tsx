import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {Mix} from '../../../../domain/sounds/types';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useAppDispatch} from '../../../../hooks/useStore';
import {deleteMix} from '../../../../redux/thunks/mixThunks';
import ConfirmationSheet from '../../../Modals/ConfirmationSheet';
import ListCard from '../../../UI/ListCard';
import MixRow from '../MixRow';

type Props = {mixes: Mix[]; onRename: (mix: Mix) => void};

export default function MixList({mixes, onRename}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveTask();
  const [mixToDelete, setMixToDelete] = useState<Mix | null>(null);

  async function confirmDeletion({id, name}: Mix): Promise<void> {
    await dispatch(deleteMix(id));
    AccessibilityInfo.announceForAccessibility(t('sounds.mixes.deleted', {name}));
  }

  return (
    <>
      <ListCard>
        {mixes.map(mix => (
          <MixRow key={mix.id} mix={mix} onRename={onRename} onDelete={setMixToDelete} />
        ))}
      </ListCard>
      {mixToDelete && (
        <ConfirmationSheet
          title={t('sounds.mixes.deleteTitle')}
          body={t('sounds.mixes.deleteBody', {name: mixToDelete.name})}
          confirmLabel={t('sounds.mixes.deleteConfirm')}
          cancelLabel={t('sounds.mixes.deleteCancel')}
          onConfirm={() => runSave(() => confirmDeletion(mixToDelete))}
          onClose={() => setMixToDelete(null)}
        />
      )}
    </>
  );
}
