import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `light`, `dark` or `system` to the status bar, the keyboard and native controls. */
  setThemeName: (themeName) =>
    Appearance.setColorScheme(['light', 'dark'].includes(themeName) ? themeName : 'unspecified'),
};
