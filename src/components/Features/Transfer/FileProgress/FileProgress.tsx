import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import diaryArt from '../../../../assets/svg/illustration-empty-diary.svg';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import type {FileTaskProgress} from '../../../../hooks/transfer/useFileTask';
import EmptyState from '../../../UI/EmptyState';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {progress: FileTaskProgress};

export default function FileProgress({progress}: Props): ReactElement {
  const {t} = useTranslation();
  const title = t(`transfer.progress.${progress.phase}`);
  const percent = Math.round(progress.fraction * 100);
  useAnnouncement(title);

  return (
    <EmptyState illustration={diaryArt} title={title} body={t('transfer.progress.body')}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}>
        <View style={styles.track}>
          <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
        <Text variant="label" align="center" isTabular>
          {t('transfer.progress.percent', {percent})}
        </Text>
      </View>
    </EmptyState>
  );
}
