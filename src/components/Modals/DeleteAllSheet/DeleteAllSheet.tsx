import {useNavigation} from '@react-navigation/native';
import DownloadIcon from 'lucide-react-native/icons/download';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {routes} from '../../../constants/routes';
import {useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {selectBabies} from '../../../redux/selectors/babySelectors';
import {selectEntryCount} from '../../../redux/selectors/diarySelectors';
import type {RootState} from '../../../redux/types';
import Button from '../../UI/Button';
import Card from '../../UI/Card';
import DetailRow from '../../UI/DetailRow';
import Text from '../../UI/Text';
import ConfirmationSheet from '../ConfirmationSheet';

type Props = {onConfirm: () => void; onClose: () => void};

const RECORD_TYPES = ['entries', 'milestones', 'mixes', 'messages'] as const;

function selectRecordCounts(state: RootState): Record<(typeof RECORD_TYPES)[number], number> {
  return {
    entries: selectEntryCount(state),
    milestones: state.milestones.filter(progress => progress.achievedOn !== null).length,
    mixes: state.mixes.length,
    messages: state.chat.length,
  };
}

export default function DeleteAllSheet({onConfirm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const names = useAppSelector(selectBabies).map(baby => getBabyTextOptions(baby).capitalizedName);
  const recordCounts = useAppSelector(selectRecordCounts, shallowEqual);

  function openBackup(): void {
    onClose();
    navigation.navigate(routes.TRANSFER);
  }

  return (
    <ConfirmationSheet
      icon={TrashIcon}
      title={t('settings.deletion.title')}
      body={t('settings.deletion.body')}
      confirmLabel={t('settings.deletion.confirm')}
      cancelLabel={t('settings.deletion.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}>
      <Card variant="inset">
        <DetailRow
          isCompact
          label={t('settings.deletion.profiles', {count: names.length})}
          value={names.join(', ')}
        />
        {RECORD_TYPES.map(type => (
          <DetailRow
            key={type}
            isCompact
            label={t(`settings.deletion.${type}`)}
            value={t('transfer.count', {count: recordCounts[type]})}
          />
        ))}
      </Card>
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.deletion.subscription')}
        </Text>
        <Button
          variant="link"
          icon={DownloadIcon}
          label={t('settings.deletion.backup')}
          onPress={openBackup}
        />
      </View>
    </ConfirmationSheet>
  );
}
