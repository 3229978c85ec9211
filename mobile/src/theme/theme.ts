import { type ColorScheme, type Palette, PALETTES } from '@spokeway/core/design/colors';
import { createContext, use } from 'react';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** Background and shadow of a control that floats over a map or an image. */
  floatingStyle: { backgroundColor: string; boxShadow: string };
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = PALETTES[colorScheme];
  // A shadow alone does not separate a dark control from a dark map.
  const outline = colorScheme === 'dark' ? `0 0 0 1px ${colors.divider}, ` : '';
  return {
    colorScheme,
    colors,
    floatingStyle: {
      backgroundColor: colors.raised,
      boxShadow: `${outline}0 2px 8px ${colors.shadow}`,
    },
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
