import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import diaryArt from '../../../assets/svg/illustration-empty-diary.svg';
import ChooseFileStep from '../../../components/Features/Transfer/ChooseFileStep';
import ImportQuestionView from '../../../components/Features/Transfer/ImportQuestionView';
import ImportSummary from '../../../components/Features/Transfer/ImportSummary';
import SupportedFormats from '../../../components/Features/Transfer/SupportedFormats';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import {MAX_IMPORT_MEGABYTES} from '../../../domain/transfer/import/readImportSource';
import type {ImportPreview} from '../../../domain/transfer/import/types';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useImportFlow} from '../../../hooks/transfer/useImportFlow';
import {useSaveTask} from '../../../hooks/useSaveTask';
import {useShowToast} from '../../../hooks/useShowToast';
import {useAppDispatch} from '../../../hooks/useStore';
import {formatEntryCount} from '../../../i18n/formatTransfer';
import {saveImport} from '../../../redux/thunks/importThunks';

export default function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const {isSaving, runSave} = useSaveTask();
  const {step, fileTask, chooseFile} = useImportFlow(useActiveBaby().id);
  const header = <NavigationBar title={t('transfer.import.title')} />;

  async function saveAndClose(preview: ImportPreview): Promise<void> {
    await dispatch(saveImport(preview));
    showToast({
      message: t('transfer.import.done', {entries: formatEntryCount(preview.entries.length)}),
    });
    closeScreen();
  }

  if (step.name === 'chooseFile' || fileTask.progress || fileTask.errorCode) {
    return (
      <ChooseFileStep
        header={header}
        caption={t('transfer.import.caption')}
        buttonLabel={t('transfer.import.choose')}
        maxMegabytes={MAX_IMPORT_MEGABYTES}
        fileTask={fileTask}
        onChooseFile={chooseFile}>
        <EmptyState
          illustration={diaryArt}
          title={t('transfer.import.headline')}
          body={t('transfer.import.body')}>
          <SupportedFormats />
        </EmptyState>
      </ChooseFileStep>
    );
  }

  if (step.name === 'question') {
    return (
      <Screen header={header}>
        <ImportQuestionView question={step.question} onAnswer={step.submitAnswer} />
      </Screen>
    );
  }

  const entryCount = step.preview.entries.length;
  const footer = (
    <>
      {entryCount > 0 && (
        <Button
          label={t('transfer.import.confirm', {entries: formatEntryCount(entryCount)})}
          isLoading={isSaving}
          isDisabled={fileTask.isRunning}
          onPress={() => runSave(() => saveAndClose(step.preview))}
        />
      )}
      <Button
        variant={entryCount > 0 ? 'text' : 'primary'}
        label={t('transfer.chooseAnotherFile')}
        isLoading={fileTask.isRunning}
        isDisabled={isSaving}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ImportSummary preview={step.preview} />
    </Screen>
  );
}
