import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../python';

/** Dependencies of shipped libraries that only run at build time. `check:phone-build` verifies it. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime$)|babel-|@expo\/|metro-source-map$|hermes-compiler$|yargs$|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$)/;

interface LockedPackage {
  /** The directory of a workspace. */
  resolved?: string;
  link?: boolean;
  dependencies?: Record<string, string>;
}

const { packages }: { packages: Record<string, LockedPackage> } = JSON.parse(
  readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'),
);

/** Searches `node_modules` from `directory` upwards, as Node does. */
function resolvePackage(name: string, directory: string): string {
  const candidate = path.posix.join(directory, 'node_modules', name);
  const locked = packages[candidate];
  if (locked) {
    return locked.link ? locked.resolved! : candidate;
  }
  if (directory === '.') {
    throw new Error(`package-lock.json has no entry for name=${name}`);
  }
  return resolvePackage(name, path.posix.dirname(directory));
}

/** The directories of the direct and transitive production dependencies of `workspace`. */
export function listDependencyDirectories(workspace: string): string[] {
  // Iterating a Set also visits the members that are added meanwhile.
  const directories = new Set([workspace]);
  for (const directory of directories) {
    Object.keys(packages[directory]?.dependencies ?? {})
      .filter(name => !BUILD_TOOLS.test(name))
      .forEach(name => directories.add(resolvePackage(name, directory)));
  }
  return [...directories].filter(directory => directory.includes('node_modules/'));
}
