import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import diaryArt from '../../../../assets/svg/illustration-empty-diary.svg';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import Screen from '../../../Layout/Screen';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';

type Props = {cause: 'unreadable' | 'slow' | 'newerFormat' | 'crash'; onRetry: () => void};

export default function FailureScreen({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const title = t(`app.failure.${cause}.title`);
  useAnnouncement(title);
  return (
    <Screen footer={<Button icon={RotateCwIcon} label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState illustration={diaryArt} title={title} body={t(`app.failure.${cause}.body`)} />
    </Screen>
  );
}
