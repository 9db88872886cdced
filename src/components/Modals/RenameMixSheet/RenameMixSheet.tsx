import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {getPlayableLayers} from '../../../domain/sounds/mixes';
import type {Mix} from '../../../domain/sounds/types';
import {useMixNameForm} from '../../../hooks/sounds/useMixNameForm';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch} from '../../../hooks/useStore';
import {renameMix} from '../../../redux/thunks/mixThunks';
import MixNameField from '../../Features/Sounds/MixNameField';
import SoundCover from '../../Features/Sounds/SoundCover';
import Button from '../../UI/Button';
import BottomSheet from '../BottomSheet';

type Props = {
  mix: Mix;
  /** Whether MixesSheet holds a typed name, which closing the route would discard too. */
  hasUnsavedMixName: boolean;
  onDone: () => void;
};

/** Replaces the content of MixesSheet while a mix is renamed. */
export default function RenameMixSheet({mix, hasUnsavedMixName, onDone}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isSaving, runSave} = useSaveTask();
  const {control, formState, handleSubmit} = useMixNameForm(mix);

  const submitName = handleSubmit(({name}) =>
    runSave(async () => {
      await dispatch(renameMix(mix.id, name));
      AccessibilityInfo.announceForAccessibility(t('sounds.mixes.saved', {name}));
      onDone();
    }),
  );

  const footer = (
    <>
      <Button label={t('sounds.mixes.renameConfirm')} isLoading={isSaving} onPress={submitName} />
      <Button variant="text" label={t('common.cancel')} onPress={onDone} />
    </>
  );

  return (
    <BottomSheet
      title={t('sounds.mixes.renameTitle')}
      leading={<SoundCover layers={getPlayableLayers(mix)} />}
      hasUnsavedChanges={formState.isDirty || hasUnsavedMixName}
      footer={footer}>
      <MixNameField label={t('sounds.mixes.renameLabel')} control={control} onSubmit={submitName} />
    </BottomSheet>
  );
}
