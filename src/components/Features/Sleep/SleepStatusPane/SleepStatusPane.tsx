import type {ReactElement} from 'react';
import type {SleepStatus} from '../../../../domain/sleep/sleepStatus';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import {useSleepToggle} from '../../../../hooks/sleep/useSleepToggle';
import AsleepPane from '../AsleepPane';
import AwakePane from '../AwakePane';
import OverlongSleepPrompt from '../OverlongSleepPrompt';
import WakeTimePrompt from '../WakeTimePrompt';

type Props = {snapshot: DiarySnapshot; status: SleepStatus; dialWidth: number};

export default function SleepStatusPane({status, ...dialProps}: Props): ReactElement {
  const {startSleep, stopSleep} = useSleepToggle();
  switch (status.kind) {
    case 'awake':
      return <AwakePane {...dialProps} wakeTime={status.wakeTime} onStartNap={startSleep} />;
    case 'asleep':
      return <AsleepPane {...dialProps} entry={status.entry} onWake={stopSleep} />;
    case 'needsEndTime':
      return <OverlongSleepPrompt entry={status.entry} />;
    case 'stale':
      return <WakeTimePrompt staleWakeTime={status.wakeTime} onStartNap={startSleep} />;
    case 'unlogged':
      return <WakeTimePrompt onStartNap={startSleep} />;
  }
}
