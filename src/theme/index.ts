import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {THEMES, type Theme} from './tokens';

export * from './tokens';

export const ThemeContext = createContext<Theme>(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Declares styles that depend on the theme, and returns the hook that picks them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const light = StyleSheet.create(build(THEMES.light));
  const dark = StyleSheet.create(build(THEMES.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
