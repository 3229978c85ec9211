import { useAppSelector } from '@spokeway/core/store/hooks';
import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { ThemeContext, THEMES } from './theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const setting = useAppSelector(state => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = setting === 'system' ? systemScheme : setting;

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
