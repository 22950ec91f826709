import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ToastContent = {
  message: string;
  isError?: boolean;
  undo?(): Promise<unknown>;
};

const initialState: { current: ToastContent | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast(state, action: PayloadAction<ToastContent | null>) {
      state.current = action.payload;
    },
  },
});

export const { setToast } = toastSlice.actions;
