import {daysInWeek} from 'date-fns/constants';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePickDate} from '../../../../context/DatePickerContext';
import {addCalendarDays, getDayStart, toCalendarDate} from '../../../../domain/time/calendarDate';
import {useSelectedDate} from '../../../../hooks/diary/useSelectedDate';
import {getDayHeading, getWeekHeading} from '../../../../i18n/formatDiaryDates';
import IconButton from '../../../UI/IconButton';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {period: keyof typeof PERIODS};

const PERIODS = {
  day: {dayCount: 1, getHeading: getDayHeading},
  week: {dayCount: daysInWeek, getHeading: getWeekHeading},
};

export default function DateSwitcher({period}: Props): ReactElement {
  const {t} = useTranslation();
  const pickDate = usePickDate();
  const {date, isToday, now, selectDate} = useSelectedDate();
  const {dayCount, getHeading} = PERIODS[period];
  const {title, detail} = getHeading(getDayStart(date), now);

  async function openPicker(): Promise<void> {
    const pickedDate = await pickDate({
      title: t('common.chooseDate'),
      mode: 'date',
      value: getDayStart(date),
      maximumDate: now,
    });
    if (pickedDate) {
      selectDate(toCalendarDate(pickedDate));
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon={ChevronLeftIcon}
        label={t(`diary.dates.${period}.previous`)}
        onPress={() => selectDate(addCalendarDays(date, -dayCount))}
      />
      <Touchable
        aria-label={[t('common.chooseDate'), title, detail].filter(Boolean).join(', ')}
        onPress={openPicker}
        style={styles.heading}>
        <Text weight="semiBold">{title}</Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
      </Touchable>
      <IconButton
        variant="plain"
        icon={ChevronRightIcon}
        label={t(`diary.dates.${period}.next`)}
        isDisabled={isToday}
        onPress={() => selectDate(addCalendarDays(date, dayCount))}
      />
    </View>
  );
}
