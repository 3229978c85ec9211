/** Makes the compiler reject a German table whose keys differ from the English one. */
export function defineTranslations<Table>(en: Table, de: NoInfer<Table>): { en: Table; de: Table } {
  return { en, de };
}
