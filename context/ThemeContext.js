import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../theme/colors';

export const ThemeContext = createContext(null);

export const ThemeProvider = ({ preference, children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
