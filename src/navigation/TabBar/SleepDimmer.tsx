import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getSleepStatus} from '../../domain/sleep/sleepStatus';
import {useDiarySnapshot} from '../../hooks/diary/useDiarySnapshot';
import {styles} from './styles';

/** Continues the Sleep tab's dimmed background behind the tab bar and the mini player. */
export default function SleepDimmer(): ReactElement | null {
  const {kind} = getSleepStatus(useDiarySnapshot());
  return kind === 'asleep' ? <View style={styles.dimmer} /> : null;
}
