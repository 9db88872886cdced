import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FileTask} from '../../../../hooks/transfer/useFileTask';
import Screen from '../../../Layout/Screen';
import Button from '../../../UI/Button';
import IconCaption from '../../../UI/IconCaption';
import Notice from '../../../UI/Notice';
import FileProgress from '../FileProgress';

type Props = {
  header: ReactNode;
  /** The introduction, which the progress of a long task replaces. */
  children: ReactNode;
  caption: string;
  buttonLabel: string;
  maxMegabytes: number;
  fileTask: FileTask;
  onChooseFile: () => void;
};

/** The first step of an import or a restore. */
export default function ChooseFileStep({
  header,
  children,
  caption,
  buttonLabel,
  maxMegabytes,
  fileTask: {isRunning, progress, errorCode},
  onChooseFile,
}: Props): ReactElement {
  const {t} = useTranslation();

  if (progress) {
    return (
      <Screen header={header}>
        <FileProgress progress={progress} />
      </Screen>
    );
  }

  const footer = (
    <>
      <IconCaption
        icon={ShieldCheckIcon}
        text={errorCode ? t('transfer.errors.caption') : caption}
      />
      <Button
        icon={FolderOpenIcon}
        label={errorCode ? t('transfer.chooseAnotherFile') : buttonLabel}
        isLoading={isRunning}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {errorCode && !isRunning && (
        <Notice
          title={t(`transfer.errors.${errorCode}.title`)}
          body={t(`transfer.errors.${errorCode}.body`, {megabytes: maxMegabytes})}
        />
      )}
      {children}
    </Screen>
  );
}
