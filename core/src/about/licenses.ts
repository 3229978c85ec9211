/** The format of the files that `npm run generate:licenses` writes, one for each client. */
export interface LicenseCatalog {
  entries: LicenseEntry[];
  /** Each licence text once, without the copyright lines above it. */
  texts: string[];
}

/** A library or a font. */
export interface LicenseEntry {
  name: string;
  /** Null for a font. A library can be listed in several versions. */
  version: string | null;
  /** An SPDX expression. */
  license: string;
  /** The lines above the licence text. It can be empty. */
  copyright: string;
  textIndex: number;
}

/** The complete notice of `entry`. */
export function getLicenseText({ texts }: LicenseCatalog, entry: LicenseEntry): string {
  return [entry.copyright, texts[entry.textIndex]].filter(Boolean).join('\n\n');
}
