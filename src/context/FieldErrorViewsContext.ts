import { createContext } from 'react';
import type { View } from 'react-native';

/** The error messages that a form shows now, by the view that shows each. */
export const FieldErrorViewsContext = createContext<Map<View, string> | null>(
  null,
);
