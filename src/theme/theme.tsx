import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Settings } from '@/domain/records/schemas';
import { applyAppearance } from '@/platform/appearance';

import { dark, light, type Palette } from './colors';

const PaletteContext = createContext<Palette>(light);

interface ThemeProviderProps {
  /** Undefined while the settings cannot be read: the system's theme shows, and nothing is stored. */
  choice?: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: ThemeProviderProps): ReactElement {
  const system = useColorScheme();
  const palette = (choice === 'light' || choice === 'dark' ? choice : system) === 'dark' ? dark : light;
  useLayoutEffect(() => {
    if (choice) applyAppearance(choice, palette.panel);
  }, [choice, palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for the theme's style sheet, which is built at its first use. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets: { light?: T; dark?: T } = {};
  const sheetFor = (palette: Palette): T =>
    (sheets[palette.isDark ? 'dark' : 'light'] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
