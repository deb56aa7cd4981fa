import { use } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeContext } from '../context/ThemeContext';

export const useTheme = () => use(ThemeContext);

/** Returns a hook for a style sheet that is created once per theme. */
export const createStyleHook = createStyles => {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
};
