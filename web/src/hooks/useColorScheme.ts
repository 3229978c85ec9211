import type { ColorScheme } from '@spokeway/core/design/colors';
import { useAppSelector } from '@spokeway/core/store/hooks';

import { useMediaQuery } from './useMediaQuery';

export function useColorScheme(): ColorScheme {
  const theme = useAppSelector(state => state.settings.theme);
  const systemScheme = useMediaQuery('(prefers-color-scheme: dark)') ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}
