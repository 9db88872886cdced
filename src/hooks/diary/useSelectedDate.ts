import {toCalendarDate} from '../../domain/time/calendarDate';
import type {CalendarDate} from '../../domain/time/types';
import {dateSelected} from '../../redux/slices/diarySlice';
import {useNow} from '../useNow';
import {useAppDispatch, useAppSelector} from '../useStore';

export type SelectedDate = {
  date: CalendarDate;
  isToday: boolean;
  now: Date;
  /** A future date selects today. */
  selectDate: (date: CalendarDate) => void;
};

/** The date that the diary shows. While it is today, it rolls over at midnight. */
export function useSelectedDate(): SelectedDate {
  const dispatch = useAppDispatch();
  const now = useNow();
  const today = toCalendarDate(now);
  const date = useAppSelector(state => state.diary.selectedDate) ?? today;
  return {
    date,
    isToday: date === today,
    now,
    selectDate: newDate => dispatch(dateSelected(newDate < today ? newDate : null)),
  };
}
