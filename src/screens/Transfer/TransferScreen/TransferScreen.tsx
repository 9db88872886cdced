import {useNavigation} from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import DownloadIcon from 'lucide-react-native/icons/download';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HistoryIcon from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import privacyArt from '../../../assets/svg/illustration-privacy.svg';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import IconCircle from '../../../components/UI/IconCircle';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import {routes} from '../../../constants/routes';
import {useBackup} from '../../../hooks/transfer/useBackup';
import {useDiaryExport} from '../../../hooks/transfer/useDiaryExport';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import {formatRelativeDay} from '../../../i18n/formatTime';
import {formatEntryCount} from '../../../i18n/formatTransfer';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';

export default function TransferScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow('minute');
  const {lastBackup} = useAppSelector(selectSettings);
  const {isBackingUp, saveBackup} = useBackup();
  const {isExporting, exportDiary} = useDiaryExport();

  const lastBackupSummary = lastBackup
    ? t('transfer.backup.lastSummary', {
        date: formatRelativeDay(lastBackup.createdAt, now),
        entries: formatEntryCount(lastBackup.entryCount),
      })
    : t('transfer.backup.none');

  return (
    <Screen
      header={<NavigationBar title={t('transfer.title')} />}
      footer={
        <Button
          icon={DownloadIcon}
          label={t('transfer.backup.save')}
          isLoading={isBackingUp}
          onPress={saveBackup}
        />
      }>
      <EmptyState
        illustration={privacyArt}
        title={t('transfer.headline')}
        body={t('transfer.body')}>
        <ListCard>
          <ListRow
            leading={<IconCircle icon={HistoryIcon} />}
            title={t('transfer.backup.last')}
            subtitle={lastBackupSummary}
          />
          <ListRow
            leading={<IconCircle icon={ArchiveRestoreIcon} />}
            title={t('transfer.restore.title')}
            subtitle={t('transfer.restore.subtitle')}
            onPress={() => navigation.navigate(routes.RESTORE)}
          />
          <ListRow
            leading={<IconCircle icon={FileInputIcon} />}
            title={t('transfer.import.title')}
            subtitle={t('transfer.import.subtitle')}
            onPress={() => navigation.navigate(routes.IMPORT)}
          />
          <ListRow
            leading={<IconCircle icon={FileSpreadsheetIcon} />}
            title={t('transfer.export.title')}
            subtitle={t(isExporting ? 'transfer.export.preparing' : 'transfer.export.subtitle')}
            onPress={exportDiary}
          />
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
