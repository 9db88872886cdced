import {useMemo} from 'react';
import {formatClockTime, formatRelativeDay, type Time} from '../i18n/formatTime';
import {useRegionSettings} from './useRegionSettings';

export type TimeFormat = {
  /** "14:20" or "2:20 pm", following the device. */
  formatTime: (time: Time) => string;
  /** "Today 14:20". */
  formatDayAndTime: (time: Time) => string;
};

export function useTimeFormat(): TimeFormat {
  const {uses24HourClock} = useRegionSettings();
  return useMemo(() => {
    const formatTime = (time: Time): string => formatClockTime(time, uses24HourClock);
    return {
      formatTime,
      formatDayAndTime: time => `${formatRelativeDay(time, new Date())} ${formatTime(time)}`,
    };
  }, [uses24HourClock]);
}
