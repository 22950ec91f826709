import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const chartRangeSlice = createSlice({
  name: 'chartRange',
  initialState: { dayCount: 30 },
  reducers: {
    setChartDayCount(state, action: PayloadAction<number>) {
      state.dayCount = action.payload;
    },
  },
});

export const { setChartDayCount } = chartRangeSlice.actions;
