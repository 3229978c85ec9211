import { useMemo } from 'react';

import { type Theme, useTheme } from './theme';

/** Declare `createStyles` at module level: `({ colors }: Theme) => StyleSheet.create({…})`. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
