import { type ColorScheme, PALETTES } from '@spokeway/core/design/colors';
import { FONT_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';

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

/** Declares core's design tokens as CSS variables, such as `--color-on-accent` and `--space-lg`. */
export function installDesignTokens(): void {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(buildStylesheet());
  document.adoptedStyleSheets = [stylesheet];
}
