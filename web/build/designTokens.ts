import type { Plugin } from 'vite';

// Relative paths make Vite compile these files along with its configuration.
import { type ColorScheme, PALETTES } from '../../core/src/design/colors.ts';
import { FONT_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '../../core/src/design/dimensions.ts';

const MODULE_ID = 'virtual:design-tokens.css';
const ROOT_FONT_SIZE_PX = 16;

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
      return `--${prefix}-${kebabName}: ${formatValue(value)};`;
    })
    .join('\n');
}

function declareColors(scheme: ColorScheme): string {
  return `color-scheme: ${scheme};\n${declareVariables('color', PALETTES[scheme], String)}`;
}

/** `data-theme` on an element overrides the system's scheme. Paper is always light. */
function buildStylesheet(): string {
  return `
    :root {
      ${declareVariables('space', SPACING, sizePx => `${sizePx}px`)}
      ${declareVariables('radius', RADII, sizePx => `${sizePx}px`)}
      ${declareVariables('font-size', FONT_SIZES, sizePx => `${sizePx / ROOT_FONT_SIZE_PX}rem`)}
      --touch-size: ${MIN_TOUCH_SIZE}px;
    }
    :root, [data-theme='light'] { ${declareColors('light')} }
    @media screen {
      [data-theme='dark'] { ${declareColors('dark')} }
      @media (prefers-color-scheme: dark) {
        :root:not([data-theme='light']) { ${declareColors('dark')} }
      }
    }`;
}

/** Serves core's design tokens as CSS variables, such as `--color-on-accent` and `--space-lg`. */
export function createDesignTokensPlugin(): Plugin {
  return {
    name: 'design-tokens',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : undefined),
    load: id => (id === `\0${MODULE_ID}` ? buildStylesheet() : undefined),
  };
}
