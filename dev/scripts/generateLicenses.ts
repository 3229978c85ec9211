import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './python';

const WORKSPACES = ['core', 'mobile'];
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'mobile/src/assets/licenses.json');

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** The copyright line of the package's licence file, or null if it ships none. */
function readCopyright(directory: string): string | null {
  const fileName = readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return /^[\s#*_]*(Copyright (?:\(c\)|©|\d{4}).*)$/im.exec(text)?.[1]?.trim() ?? null;
}

function describePackage(name: string) {
  const directory = path.join(REPOSITORY_ROOT, 'node_modules', name);
  return { name, license: readManifest(directory).license, copyright: readCopyright(directory) };
}

const packageNames = WORKSPACES.flatMap(workspace =>
  Object.keys(readManifest(path.join(REPOSITORY_ROOT, workspace)).dependencies ?? {}),
).filter(name => !name.startsWith('@spokeway/'));

const packages = [...new Set(packageNames)].sort().map(describePackage);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
