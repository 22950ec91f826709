import { useDispatch } from 'react-redux';
import type { LocalDate } from '../domain/time/localDate';
import { setSelectedDate } from '../store/selectedDate.slice';
import { useAppSelector } from '../store/store';
import { useToday } from './useNow';

type DateSelection = {
  selectedDate: LocalDate;
  /** After selecting the current day, `selectedDate` follows midnight again. */
  selectDate(date: LocalDate): void;
};

export function useSelectedDate(): DateSelection {
  const dispatch = useDispatch();
  const today = useToday();
  const storedDate = useAppSelector(state => state.selectedDate.date);
  return {
    selectedDate: storedDate ?? today,
    selectDate: date => dispatch(setSelectedDate(date === today ? null : date)),
  };
}
