import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import wakeTimeArt from '../../../../assets/svg/illustration-wake-time.svg';
import {routes} from '../../../../constants/routes';
import type {SleepEntry} from '../../../../domain/diary/types';
import {MAX_SLEEP_HOURS} from '../../../../domain/diary/validateEntry';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {colors} from '../../../../theme';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';
import IconCaption from '../../../UI/IconCaption';

type Props = {entry: SleepEntry};

export default function OverlongSleepPrompt({entry}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const baby = useActiveBaby();
  const {formatDayAndTime} = useTimeFormat();
  return (
    <EmptyState
      illustration={wakeTimeArt}
      title={t('sleep.overlong.title')}
      body={t('sleep.overlong.body', {...getBabyTextOptions(baby), hours: MAX_SLEEP_HOURS})}>
      <IconCaption
        icon={ClockIcon}
        iconColor={colors.warning}
        text={t('sleep.overlong.started', {time: formatDayAndTime(entry.startAt)})}
      />
      <Button
        label={t('sleep.overlong.action')}
        onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: entry.id})}
      />
    </EmptyState>
  );
}
