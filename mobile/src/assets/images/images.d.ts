/** The bundler resolves an imported image to a value that `Image` accepts as its `source`. */
declare module '*.png' {
  const source: string;
  export default source;
}
