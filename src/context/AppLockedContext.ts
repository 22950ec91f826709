import { createContext } from 'react';

/** True while the lock screen covers the app. A sheet is a native modal above it, so it hides itself. */
export const AppLockedContext = createContext(false);
