import { useServices } from '@feltnight/state';
import { darkColors, lightColors } from '@feltnight/theme';
import { createContext, useContext, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectThemeName } from '../store/preferencesSlice.js';

const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ children }) {
  const themeName = useSelector(selectThemeName);
  const { appearance } = useServices();
  useEffect(() => {
    appearance.setThemeName(themeName);
  }, [appearance, themeName]);

  const systemThemeName = useColorScheme();
  const theme = THEMES[themeName] ?? THEMES[systemThemeName] ?? THEMES.dark;
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext.Provider>
  );
}

/** Returns `{ isDark, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
