/* Inter takes the first name of the system font stack, so that screenshots match on any machine. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}
