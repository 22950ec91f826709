import {
  configureStore,
  type EnhancedStore,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { changedFormsSlice } from './changedForms.slice';
import { chartRangeSlice } from './chartRange.slice';
import { selectedDateSlice } from './selectedDate.slice';
import { toastSlice } from './toast.slice';

const reducer = {
  changedForms: changedFormsSlice.reducer,
  chartRange: chartRangeSlice.reducer,
  selectedDate: selectedDateSlice.reducer,
  toast: toastSlice.reducer,
};

type UiState = StateFromReducersMapObject<typeof reducer>;

export function createUiStore(): EnhancedStore<UiState> {
  // The default middleware rejects the undo function that a toast holds. This state is never serialized.
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

export const useAppSelector = useSelector.withTypes<UiState>();
