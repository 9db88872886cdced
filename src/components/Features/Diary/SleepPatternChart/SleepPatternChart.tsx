import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DaySummary} from '../../../../domain/diary/summaries';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {colors} from '../../../../theme';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import DayTrack from '../DayTrack';
import HourAxis from '../HourAxis';
import {styles} from './styles';

type Props = {days: DaySummary[]; now: Date};

const LEGEND = [
  {name: 'night', color: colors.nightSleep},
  {name: 'naps', color: colors.nap},
] as const;

export default function SleepPatternChart({days, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();

  function renderDay(day: DaySummary): ReactElement {
    const isToday = now.getTime() < day.endMs;
    const intervals = day.sleepIntervals
      .map(({startMs, endMs}) =>
        t('diary.week.interval', {start: formatTime(startMs), end: formatTime(endMs)}),
      )
      .join(', ');
    return (
      <View
        key={day.date}
        accessible
        role="img"
        aria-label={`${format(day.startMs, 'EEEE')}: ${intervals || t('diary.week.nothingLogged')}`}
        style={styles.row}>
        <Text
          variant="caption"
          weight={isToday ? 'bold' : 'medium'}
          color={isToday ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}>
          {format(day.startMs, 'EEE')}
        </Text>
        <DayTrack day={day} now={now} variant="pattern" />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="title3" style={styles.title}>
          {t('diary.week.pattern')}
        </Text>
        <View aria-hidden style={styles.legend}>
          {LEGEND.map(({name, color}) => (
            <View key={name} style={styles.row}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
              <Text variant="caption" color="textSecondary">
                {t(`diary.week.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {days.map(renderDay)}
      <View style={styles.axis}>
        <HourAxis />
      </View>
    </Card>
  );
}
