import TrashIcon from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import BabyDetailsFields from '../../../components/Features/Babies/BabyDetailsFields';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import ConfirmationSheet from '../../../components/Modals/ConfirmationSheet';
import DiscardGuard from '../../../components/Modals/DiscardGuard';
import Button from '../../../components/UI/Button';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import type {ScreenProps} from '../../../constants/routes';
import {useBabyDetailsForm} from '../../../hooks/babies/useBabyDetailsForm';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {selectBabies} from '../../../redux/selectors/babySelectors';
import {saveBabyDetails} from '../../../redux/thunks/babyThunks';
import {removeBaby} from '../../../redux/thunks/deletionThunks';
import type {AppThunk} from '../../../redux/types';
import {colors} from '../../../theme';

export default function BabyProfileScreen({route}: ScreenProps<'BabyProfile'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const {isSaving, runSave} = useSaveTask();
  // The list is read once, so the screen does not change while it closes after an addition or removal.
  const [babies] = useState(useAppSelector(selectBabies));
  const baby = babies.find(({id}) => id === route.params.babyId) ?? null;
  const {control, handleSubmit, formState} = useBabyDetailsForm(baby);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function saveAndClose(thunk: AppThunk): Promise<void> {
    return runSave(async () => {
      await dispatch(thunk);
      closeScreen();
    });
  }

  const submitDetails = handleSubmit(details => saveAndClose(saveBabyDetails(baby, details)));

  return (
    <Screen
      hasTextInput
      header={<NavigationBar title={t(baby ? 'babies.profile.title' : 'babies.switcher.add')} />}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitDetails} />}>
      <BabyDetailsFields control={control} />
      {baby && babies.length > 1 && (
        <ListCard>
          <ListRow
            icon={TrashIcon}
            iconColor={colors.danger}
            titleColor="danger"
            title={t('babies.profile.remove')}
            trailing={null}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </ListCard>
      )}
      {baby && isConfirmingRemoval && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={t('babies.removal.title', {name: getBabyTextOptions(baby).name})}
          body={t('babies.removal.body')}
          confirmLabel={t('babies.removal.confirm')}
          cancelLabel={t('babies.removal.cancel')}
          onConfirm={() => saveAndClose(removeBaby(baby.id))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}
