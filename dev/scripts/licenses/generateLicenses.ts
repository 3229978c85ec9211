/** Writes the licence notices that the phone app and the web client ship. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog } from '@spokeway/core/about/licenses';

import { REPOSITORY_ROOT } from '../python';
import { listDependencyDirectories } from './dependencyTree';
import { type Notice, readNoticeFiles, readPackageNotice } from './notices';

const OUTPUT_PATHS = {
  mobile: 'mobile/src/assets/licenses.json',
  web: 'web/src/about/licenses.json',
};

const FONT_NOTICES: Notice[] = [
  {
    name: 'Comfortaa',
    version: null,
    license: 'OFL-1.1',
    ...readNoticeFiles('mobile/src/assets/fonts/OFL.txt'),
  },
  {
    name: 'Noto Sans',
    version: null,
    license: 'OFL-1.1',
    ...readNoticeFiles('server/spokeway/maps/glyphs/OFL.txt'),
  },
  {
    name: 'Material Design Icons',
    version: null,
    license: 'Apache-2.0',
    copyright: 'Copyright Pictogrammers',
    text: null,
  },
];

/** For each licence, an installed package that ships its standard text. */
const STANDARD_TEXT_PACKAGES: Record<string, string> = {
  'Apache-2.0': 'typescript',
  'BSD-2-Clause': 'eslint-scope',
  ISC: 'semver',
  MIT: 'react',
};

function getStandardText({ name, license }: Notice): string {
  const packageName = STANDARD_TEXT_PACKAGES[license];
  if (!packageName) {
    throw new Error(
      `${name} has no licence file. Add license=${license} to STANDARD_TEXT_PACKAGES.`,
    );
  }
  return readPackageNotice(`node_modules/${packageName}`).text!;
}

function createCatalog(workspace: string): LicenseCatalog {
  const packageNotices = listDependencyDirectories(workspace)
    .map(readPackageNotice)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  // One version of a package can be installed in several directories.
  const notices = [
    ...new Map(
      [...FONT_NOTICES, ...packageNotices].map(notice => [JSON.stringify(notice), notice]),
    ).values(),
  ].map(notice => ({ ...notice, text: notice.text ?? getStandardText(notice) }));
  const texts = [...new Set(notices.map(notice => notice.text))];
  const entries = notices.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }));
  return { entries, texts };
}

for (const [workspace, relativePath] of Object.entries(OUTPUT_PATHS)) {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${JSON.stringify(createCatalog(workspace), null, 2)}\n`);
}
