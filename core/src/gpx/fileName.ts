const GPX_EXTENSION = /\.gpx$/i;
// Includes what FAT forbids, because bike computers mount as FAT drives.
const ILLEGAL_CHARACTERS = /[<>:"/\\|?*\p{Cc}\p{Cs}]/gu;
// A character takes up to 4 bytes, and file systems limit a name to 255.
const MAX_STEM_CHARACTERS = 60;
const FALLBACK_STEM = 'Tour';

export function isGpxFileName(fileName: string): boolean {
  return GPX_EXTENSION.test(fileName);
}

export function removeGpxExtension(fileName: string): string {
  return fileName.replace(GPX_EXTENSION, '');
}

/** A portable file name that differs, regardless of case, from each of `existingNames`. */
export function toGpxFileName(title: string, existingNames: string[] = []): string {
  const cleanTitle = removeGpxExtension(title.normalize('NFC').trim())
    .replace(ILLEGAL_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const stem =
    [...cleanTitle]
      .slice(0, MAX_STEM_CHARACTERS)
      .join('')
      .replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_STEM;
  const takenNames = new Set(existingNames.map(name => name.toLowerCase()));
  let fileName = `${stem}.gpx`;
  for (let copyNumber = 2; takenNames.has(fileName.toLowerCase()); copyNumber++) {
    fileName = `${stem} (${copyNumber}).gpx`;
  }
  return fileName;
}
