@layer reset, controls;

:root {
  --font-body: -apple-system, system-ui, 'Segoe UI', Roboto, sans-serif;
  --font-display: Comfortaa, var(--font-body);
  --header-height: max(61px, 3.25rem);
  --shadow-raised: 0 1px 4px var(--color-shadow);
  --shadow-overlay: 0 6px 24px var(--color-shadow);
}

/* Below this width, every page has one column. `em` follows the browser's default font size. */
@media (width < 43em) {
  :root {
    --header-height: 96px;
  }
}

@layer reset {
  *,
  ::before,
  ::after {
    box-sizing: border-box;
  }

  html {
    scroll-padding-top: var(--header-height);
  }

  body {
    margin: 0;
    background: var(--color-background);
    color: var(--color-text);
    font: var(--font-size-body) / 1.45 var(--font-body);
    overflow-wrap: break-word;
  }

  h1,
  h2,
  h3,
  p,
  ul,
  ol,
  dl,
  dd,
  figure {
    margin: 0;
  }

  ul,
  ol {
    padding: 0;
    list-style: none;
  }

  h1,
  h2,
  h3 {
    font-family: var(--font-display);
    line-height: 1.25;
  }

  h1 {
    font-size: var(--font-size-display);
  }

  h2 {
    font-size: var(--font-size-heading);
  }

  h3 {
    font-size: var(--font-size-body);
  }

  a {
    color: var(--color-accent);
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
  }

  button:disabled {
    cursor: default;
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  :focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
