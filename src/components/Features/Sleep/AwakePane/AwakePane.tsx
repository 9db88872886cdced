import MoonIcon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSleepGuideline} from '../../../../domain/sleep/guideline';
import {getNapCountdown} from '../../../../domain/sleep/napCountdown';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import Button from '../../../UI/Button';
import NapAdvice from '../NapAdvice';
import WakeWindowGauge from '../WakeWindowGauge';

type Props = {snapshot: DiarySnapshot; wakeTime: Date; dialWidth: number; onStartNap: () => void};

export default function AwakePane({
  snapshot,
  wakeTime,
  dialWidth,
  onStartNap,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {baby, now} = snapshot;
  const countdown = getNapCountdown(wakeTime, getSleepGuideline(baby, now), now);
  return (
    <>
      <WakeWindowGauge countdown={countdown} now={now} width={dialWidth} />
      <NapAdvice snapshot={snapshot} countdown={countdown} />
      <Button label={t('sleep.startNap')} icon={MoonIcon} onPress={onStartNap} />
    </>
  );
}
