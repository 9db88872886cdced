import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import wakeTimeArt from '../../../../assets/svg/illustration-wake-time.svg';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';
import WakeTimeForm from '../WakeTimeForm';

type Props = {
  /** The last known wake time, when it is too old to count from. */
  staleWakeTime?: Date;
  onStartNap: () => void;
};

export default function WakeTimePrompt({staleWakeTime, onStartNap}: Props): ReactElement {
  const {t} = useTranslation();
  const baby = useActiveBaby();
  const {formatDayAndTime} = useTimeFormat();
  return (
    <EmptyState
      illustration={wakeTimeArt}
      title={t('sleep.wakeTime.title', getBabyTextOptions(baby))}
      body={
        staleWakeTime
          ? t('sleep.wakeTime.staleBody', {time: formatDayAndTime(staleWakeTime)})
          : t('sleep.wakeTime.body')
      }>
      <WakeTimeForm
        extraAction={<Button label={t('sleep.startNap')} variant="text" onPress={onStartNap} />}
      />
    </EmptyState>
  );
}
