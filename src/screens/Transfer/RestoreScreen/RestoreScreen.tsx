import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import privacyArt from '../../../assets/svg/illustration-privacy.svg';
import ChooseFileStep from '../../../components/Features/Transfer/ChooseFileStep';
import RestoreSummary from '../../../components/Features/Transfer/RestoreSummary';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import IconCaption from '../../../components/UI/IconCaption';
import {type Backup, MAX_BACKUP_MEGABYTES} from '../../../domain/transfer/backup/backupFormat';
import {type BabyMatch, matchBabies} from '../../../domain/transfer/backup/matchBabies';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useContinueOnboarding} from '../../../hooks/useContinueOnboarding';
import {useFileTask} from '../../../hooks/transfer/useFileTask';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useShowToast} from '../../../hooks/useShowToast';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {selectBabies} from '../../../redux/selectors/babySelectors';
import {selectIsOnboarded} from '../../../redux/selectors/onboardingSelectors';
import {pickBackup, restoreBackup} from '../../../redux/thunks/backupThunks';

/** Opens from More and from onboarding, where there may be no baby yet. */
export default function RestoreScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const localBabies = useAppSelector(selectBabies);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const continueOnboarding = useContinueOnboarding();
  const fileTask = useFileTask();
  const {isSaving, runSave} = useSaveTask();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [babyMatches, setBabyMatches] = useState<BabyMatch[]>([]);
  const header = <NavigationBar title={t('transfer.restore.title')} />;

  function chooseFile(): Promise<void> {
    return fileTask.runTask(async startPhase => {
      const pickedBackup = await dispatch(pickBackup(startPhase('reading')));
      setBackup(pickedBackup);
      setBabyMatches(matchBabies(pickedBackup?.babies ?? [], localBabies));
    });
  }

  async function restoreAndClose(confirmedBackup: Backup): Promise<void> {
    await dispatch(restoreBackup(confirmedBackup, babyMatches));
    showToast({message: t('transfer.restore.done')});
    if (isOnboarded) {
      closeScreen();
    } else {
      continueOnboarding();
    }
  }

  if (!backup) {
    return (
      <ChooseFileStep
        header={header}
        caption={t('transfer.restore.caption')}
        buttonLabel={t('transfer.restore.choose')}
        maxMegabytes={MAX_BACKUP_MEGABYTES}
        fileTask={fileTask}
        onChooseFile={chooseFile}>
        <EmptyState
          illustration={privacyArt}
          title={t('transfer.restore.headline')}
          body={t('transfer.restore.body')}
        />
      </ChooseFileStep>
    );
  }

  const footer = (
    <>
      <IconCaption icon={ShieldCheckIcon} text={t('transfer.restore.mergeRule')} />
      <Button
        label={t('transfer.restore.confirm')}
        isLoading={isSaving}
        onPress={() => runSave(() => restoreAndClose(backup))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <RestoreSummary
        backup={backup}
        babyMatches={babyMatches}
        onBabyMatchesChange={setBabyMatches}
      />
    </Screen>
  );
}
