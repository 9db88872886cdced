import {zodResolver} from '@hookform/resolvers/zod';
import LockIcon from 'lucide-react-native/icons/lock';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import starArt from '../../../assets/svg/assistant-avatar.svg';
import type {ScreenProps} from '../../../constants/routes';
import {
  createAchievementSchema,
  toAchievementForm,
} from '../../../domain/milestones/achievementForm';
import {getMilestone} from '../../../domain/milestones/milestones';
import type {Achievement} from '../../../domain/milestones/types';
import type {GatedFeature} from '../../../domain/premium/limits';
import {toCalendarDate} from '../../../domain/time/calendarDate';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useNow} from '../../../hooks/useNow';
import {usePhotoPicker} from '../../../hooks/milestones/usePhotoPicker';
import {usePremiumGate} from '../../../hooks/premium/usePremiumGate';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useShowToast} from '../../../hooks/useShowToast';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectAchievements} from '../../../redux/selectors/milestoneSelectors';
import {saveMilestoneProgress, unmarkMilestone} from '../../../redux/thunks/milestoneThunks';
import type {AppThunk} from '../../../redux/types';
import AchievementDetails from '../../Features/Milestones/AchievementDetails';
import AchievementFields from '../../Features/Milestones/AchievementFields';
import UnmarkButton from '../../Features/Milestones/UnmarkButton';
import Button from '../../UI/Button';
import Illustration from '../../UI/Illustration';
import Text from '../../UI/Text';
import BottomSheet from '../BottomSheet';
import {styles} from './styles';

export default function MilestoneEditorSheet({
  route,
}: ScreenProps<'MilestoneEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const {isSaving, runSave} = useSaveTask();
  const {isLocked, requestAccess} = usePremiumGate();
  const baby = useActiveBaby();
  const today = toCalendarDate(useNow());

  const {milestoneId} = route.params;
  const {title, stageIndex, expectedMonth, description, activity} = getMilestone(milestoneId);
  const achievements = useAppSelector(selectAchievements);
  // Read once, so that the sheet does not change while it animates out after a save.
  const [achievement] = useState(achievements[milestoneId]);

  const {
    control,
    formState: {isDirty},
    handleSubmit,
    setValue,
  } = useForm({
    defaultValues: toAchievementForm(achievement, today),
    resolver: zodResolver(createAchievementSchema(baby.birthDate, today)),
    mode: 'onChange',
  });
  const photoPicker = usePhotoPicker(fileName =>
    setValue('photoUri', fileName, {shouldDirty: true}),
  );

  const feature: GatedFeature = {type: 'milestone', stageIndex};
  // Input that was entered before the subscription expired stays on screen.
  const isReadOnly = achievement !== undefined && isLocked(feature) && !isDirty;

  function saveAndClose(thunk: AppThunk, message: string): Promise<void> {
    return runSave(async () => {
      await dispatch(thunk);
      closeScreen();
      showToast({message});
    });
  }

  async function saveAchievement(values: Achievement): Promise<void> {
    if (requestAccess(feature)) {
      const thunk = saveMilestoneProgress({...values, babyId: baby.id, milestoneId});
      await saveAndClose(thunk, t('milestones.editor.saved'));
    }
  }

  function deleteAchievement(): Promise<void> {
    return saveAndClose(unmarkMilestone(baby.id, milestoneId), t('milestones.unmark.done'));
  }

  const footer = (
    <View style={styles.actions}>
      {achievement && <UnmarkButton onConfirm={deleteAchievement} />}
      {isReadOnly ? (
        <Button
          variant="secondary"
          icon={LockIcon}
          label={t('milestones.editor.unlock')}
          onPress={() => requestAccess(feature)}
          style={styles.mainAction}
        />
      ) : (
        <Button
          label={t(achievement ? 'common.save' : 'milestones.mark')}
          isLoading={isSaving}
          isDisabled={photoPicker.isPicking}
          onPress={handleSubmit(saveAchievement)}
          style={styles.mainAction}
        />
      )}
    </View>
  );

  return (
    <BottomSheet
      title={title}
      subtitle={t('milestones.expected', {expectedMonth})}
      leading={<Illustration xml={starArt} size={44} />}
      hasUnsavedChanges={isDirty}
      footer={footer}>
      <Text color="textSecondary">{description}</Text>
      {!achievement && (
        <Text>
          <Text weight="semiBold" color="primary">
            {t('milestones.editor.activity')}
          </Text>
          {activity}
        </Text>
      )}
      {isReadOnly ? (
        <AchievementDetails achievement={achievement} />
      ) : (
        <AchievementFields control={control} photoPicker={photoPicker} />
      )}
    </BottomSheet>
  );
}
