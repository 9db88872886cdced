import {subMinutes} from 'date-fns/subMinutes';
import SunIcon from 'lucide-react-native/icons/sun';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWakeTimeLog} from '../../../../hooks/sleep/useWakeTimeLog';
import Button from '../../../UI/Button';
import ChipGroup from '../../../UI/ChipGroup';
import {styles} from './styles';

type Props = {
  onSaved?: () => void;
  /** A text button, shown beside "Pick another time". */
  extraAction?: ReactNode;
};

const MINUTES_AGO_OPTIONS = [0, 15, 30];

export default function WakeTimeForm({onSaved, extraAction}: Props): ReactElement {
  const {t} = useTranslation();
  const {isSaving, logWakeTime, pickWakeTime} = useWakeTimeLog(onSaved);
  const [minutesAgo, setMinutesAgo] = useState(0);
  const options = MINUTES_AGO_OPTIONS.map(minutes => ({
    value: minutes,
    label: minutes === 0 ? t('sleep.wakeTime.justNow') : t('sleep.wakeTime.minutesAgo', {minutes}),
  }));
  return (
    <View style={styles.form}>
      <ChipGroup
        label={t('sleep.wakeTime.label')}
        options={options}
        value={minutesAgo}
        onChange={setMinutesAgo}
      />
      <Button
        label={t('sleep.wakeTime.log')}
        icon={SunIcon}
        isLoading={isSaving}
        onPress={() => logWakeTime(subMinutes(new Date(), minutesAgo))}
      />
      <View style={styles.textActions}>
        <Button label={t('sleep.wakeTime.pick')} variant="text" onPress={pickWakeTime} />
        {extraAction}
      </View>
    </View>
  );
}
