import { createSlice } from '@reduxjs/toolkit';

/** Counts the open forms that hold unsaved changes. */
export const changedFormsSlice = createSlice({
  name: 'changedForms',
  initialState: { count: 0 },
  reducers: {
    addChangedForm(state) {
      state.count += 1;
    },
    removeChangedForm(state) {
      state.count -= 1;
    },
  },
});

export const { addChangedForm, removeChangedForm } = changedFormsSlice.actions;
