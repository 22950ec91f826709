import { createContext } from 'react';
import { lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);
