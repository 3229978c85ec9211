import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../python';

export interface Notice {
  name: string;
  version: string | null;
  license: string;
  copyright: string;
  /** Null where no licence file is available. */
  text: string | null;
}

/** Packages whose manifest only refers to their licence file. */
const LICENSE_OVERRIDES: Record<string, string> = { 'mapbox-gl': 'BSD-3-Clause' };
const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)([.-]|$)/i;
/** The first words of the MIT, BSD, ISC and Open Font licences. */
const TEXT_START = /^(Permission (is hereby|to use)|Redistribution and use|This Font Software is)/m;

/** Joins hard-wrapped lines, so that the text wraps at the screen's width and duplicates match. */
function unwrapLines(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Separates the copyright lines from the text that many packages share. */
export function readNoticeFiles(...filePaths: string[]): Pick<Notice, 'copyright' | 'text'> {
  const content = filePaths
    .map(filePath => readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8'))
    .join('\n\n')
    .replaceAll('\r', '');
  const textOffset = Math.max(content.search(TEXT_START), 0);
  return {
    copyright: unwrapLines(content.slice(0, textOffset)),
    text: unwrapLines(content.slice(textOffset)) || null,
  };
}

/** `directory` is relative to the repository root. */
export function readPackageNotice(directory: string): Notice {
  const absoluteDirectory = path.join(REPOSITORY_ROOT, directory);
  const manifest = JSON.parse(readFileSync(path.join(absoluteDirectory, 'package.json'), 'utf8'));
  const filePaths = readdirSync(absoluteDirectory)
    .filter(fileName => NOTICE_FILE_NAME.test(fileName))
    .sort()
    .map(fileName => path.join(directory, fileName));
  const { copyright, text } = readNoticeFiles(...filePaths);
  const author: string | undefined = manifest.author?.name ?? manifest.author;
  return {
    name: manifest.name,
    version: manifest.version,
    license: LICENSE_OVERRIDES[manifest.name] ?? manifest.license ?? manifest.licenses[0].type,
    copyright: text === null && author ? `Copyright ${author}` : copyright,
    text,
  };
}
