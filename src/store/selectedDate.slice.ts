import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../domain/time/localDate';

/** A null `date` follows the current day. */
const initialState: { date: LocalDate | null } = { date: null };

export const selectedDateSlice = createSlice({
  name: 'selectedDate',
  initialState,
  reducers: {
    setSelectedDate(state, action: PayloadAction<LocalDate | null>) {
      state.date = action.payload;
    },
  },
});

export const { setSelectedDate } = selectedDateSlice.actions;
