import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import asleepArt from '../../../assets/svg/illustration-asleep.svg';
import type {Mix} from '../../../domain/sounds/types';
import {useMixNameForm} from '../../../hooks/sounds/useMixNameForm';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectCurrentMix, selectLayers, selectMixes} from '../../../redux/selectors/soundSelectors';
import {saveMix} from '../../../redux/thunks/mixThunks';
import MixList from '../../Features/Sounds/MixList';
import MixNameField from '../../Features/Sounds/MixNameField';
import Button from '../../UI/Button';
import EmptyState from '../../UI/EmptyState';
import BottomSheet from '../BottomSheet';
import RenameMixSheet from '../RenameMixSheet';

export default function MixesSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const mixes = useAppSelector(selectMixes);
  const layers = useAppSelector(selectLayers);
  const currentMix = useAppSelector(selectCurrentMix);
  const [mixToRename, setMixToRename] = useState<Mix | null>(null);
  const {isSaving, runSave} = useSaveTask();
  const {control, formState, handleSubmit, reset} = useMixNameForm(null);
  const canSave = layers.length > 0 && !currentMix;
  const hasUnsavedName = formState.isDirty && canSave;

  const submitMix = handleSubmit(({name}) =>
    runSave(async () => {
      await dispatch(saveMix(name, layers));
      reset();
      AccessibilityInfo.announceForAccessibility(t('sounds.mixes.saved', {name}));
    }),
  );

  if (mixToRename) {
    return (
      <RenameMixSheet
        mix={mixToRename}
        hasUnsavedMixName={hasUnsavedName}
        onDone={() => setMixToRename(null)}
      />
    );
  }

  // The form is pinned, so a long list cannot push it out of view.
  const footer = canSave && (
    <>
      <MixNameField label={t('sounds.mixes.nameLabel')} control={control} onSubmit={submitMix} />
      <Button
        icon={BookmarkIcon}
        label={t('sounds.mixes.save')}
        isLoading={isSaving}
        onPress={submitMix}
      />
    </>
  );

  return (
    <BottomSheet title={t('sounds.mixes.title')} hasUnsavedChanges={hasUnsavedName} footer={footer}>
      {mixes.length > 0 && <MixList mixes={mixes} onRename={setMixToRename} />}
      {mixes.length === 0 && !canSave && (
        <EmptyState
          illustration={asleepArt}
          title={t('sounds.mixes.emptyTitle')}
          body={t('sounds.mixes.emptyBody')}
        />
      )}
    </BottomSheet>
  );
}
