import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ColorSchemeContext } from '../styles/theme';
import { useRuntime } from './RuntimeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme } = useStore(useRuntime().preferencesStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <ColorSchemeContext.Provider value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext.Provider>
  );
}
