/** Checks as much of the Android and iOS builds as is possible without their SDKs. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { LicenseCatalog } from '@spokeway/core/about/licenses';

import { REPOSITORY_ROOT } from './python';

const PLATFORMS = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORMS)[number];

const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile');
const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');
const REACT_NATIVE_CLI = path.join(NODE_MODULES, 'react-native/cli.js');
const API_URL = 'https://api.spokeway.example';
const FORBIDDEN_SOURCE =
  /^(dev|e2e|web|(core|mobile)\/test|node_modules\/react-(native-web|dom))\//;
const PACKAGE_NAME = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, API_URL, NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function hasPodspec(packageName: string): boolean {
  const fileNames = fs.readdirSync(path.join(NODE_MODULES, packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  assert(
    !fs.existsSync(path.join(MOBILE_DIRECTORY, 'node_modules')),
    'mobile/node_modules exists, but the native projects expect every package to be hoisted',
  );
  const { dependencies } = readJson<{ dependencies: object }>(`${MOBILE_DIRECTORY}/package.json`);
  const config = JSON.parse(runCommand('node', [REACT_NATIVE_CLI, 'config']));
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );

  for (const platform of PLATFORMS) {
    assert(config.project[platform], `react-native config finds no ${platform} project`);
    const unlinked = libraries.filter(name => !config.dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${libraries.length} native libraries autolink on both platforms`);
}

function checkCodegen(platform: PlatformName, outputDirectory: string): void {
  const script = path.join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  runCommand('node', [script, '-p', '.', '-t', platform, '-o', outputDirectory]);
  console.log(`${platform}: codegen succeeds`);
}

function checkLicenses(sources: string[]): void {
  const { entries } = readJson<LicenseCatalog>(`${MOBILE_DIRECTORY}/src/assets/licenses.json`);
  const bundledNames = new Set(sources.flatMap(source => PACKAGE_NAME.exec(source)?.[1] ?? []));
  const unlisted = [...bundledNames].filter(name => !entries.some(entry => entry.name === name));
  assert.deepEqual(unlisted, [], `licenses.json lacks the bundled ${unlisted.join(', ')}`);
}

/** Returns the path of the release bundle. */
function checkBundle(platform: PlatformName, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('node', [
    ...[REACT_NATIVE_CLI, 'bundle', '--platform', platform, '--dev', 'false'],
    ...['--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);

  const sources = readJson<{ sources: string[] }>(sourceMapPath).sources.map(source =>
    path.relative(REPOSITORY_ROOT, source),
  );
  const forbidden = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  assert(sources.includes('mobile/index.js'), `${sourceMapPath} does not list mobile/index.js`);
  assert.deepEqual(forbidden, [], `The ${platform} release holds ${forbidden.join(', ')}`);
  assert(fs.readFileSync(bundlePath).includes(API_URL), `The ${platform} release lacks API_URL`);
  checkLicenses(sources);
  console.log(`${platform}: the release bundle has ${sources.length} modules, none from dev/`);
  return bundlePath;
}

function checkBytecode(platform: PlatformName, bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${platform}: skipped hermesc, which has no Linux build for ${process.arch}`);
    return;
  }
  const directoryName = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const hermesc = path.join(NODE_MODULES, 'hermes-compiler/hermesc', directoryName, 'hermesc');
  runCommand(hermesc, ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: hermesc compiles the bundle`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spokeway-phone-build-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, outputDirectory);
    checkBytecode(platform, checkBundle(platform, outputDirectory));
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
