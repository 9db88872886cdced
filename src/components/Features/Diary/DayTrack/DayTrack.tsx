import type {ReactElement} from 'react';
import {type DimensionValue, View} from 'react-native';
import type {SleepInterval} from '../../../../domain/diary/sleepIntervals';
import type {DaySummary} from '../../../../domain/diary/summaries';
import {getDayFraction} from '../../../../domain/diary/timeline';
import {colors, entryColors} from '../../../../theme';
import {styles} from './styles';

type Props = {
  day: DaySummary;
  now: Date;
  /** `events` adds feeds and diapers; `pattern` is thinner and tells night sleep from naps. */
  variant: 'events' | 'pattern';
};

function toPercentage(fraction: number): DimensionValue {
  return `${Math.max(0, fraction) * 100}%`;
}

/** One day from midnight to midnight. Its parent supplies the text alternative. */
export default function DayTrack({day, now, variant}: Props): ReactElement {
  const hasEvents = variant === 'events';
  const events = hasEvents
    ? day.entries.filter(entry => entry.type === 'feed' || entry.type === 'diaper')
    : [];

  function getOffset(timeMs: number): DimensionValue {
    return toPercentage(getDayFraction(timeMs, day));
  }

  function renderSleep({startMs, endMs, isNight}: SleepInterval): ReactElement {
    const width = toPercentage(getDayFraction(endMs, day) - getDayFraction(startMs, day));
    const patternColor = isNight ? colors.nightSleep : colors.nap;
    const backgroundColor = hasEvents ? entryColors.sleep : patternColor;
    return (
      <View
        key={startMs}
        style={[styles.sleep, {left: getOffset(startMs), width, backgroundColor}]}
      />
    );
  }

  return (
    <View style={[styles.track, styles[variant]]}>
      {day.sleepIntervals.map(renderSleep)}
      {events.map(({id, type, startAt}) => (
        <View key={id} style={[styles[type], {left: getOffset(Date.parse(startAt))}]} />
      ))}
      {now.getTime() < day.endMs && <View style={[styles.now, {left: getOffset(now.getTime())}]} />}
    </View>
  );
}
