import { spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { PYTHON_ENVIRONMENT, PYTHON_PATH, REPOSITORY_ROOT } from './python';

const HEALTH_POLL_INTERVAL_MS = 250;

const {
  API_PORT = '5050',
  WEB_PORT = '5173',
  PREVIEW_PORT = '5174',
  METRO_PORT = '8081',
} = process.env;
const API_URL = process.env.API_URL ?? `http://localhost:${API_PORT}`;

const env = { ...process.env, ...PYTHON_ENVIRONMENT, API_PORT, API_URL, PREVIEW_PORT, WEB_PORT };

function runPython(...args: string[]): boolean {
  return spawnSync(PYTHON_PATH, args, { env, stdio: 'inherit' }).status === 0;
}

function requireServerPackages(): void {
  if (!runPython('-m', 'spokeway_dev.check_packages')) {
    console.error(
      "The server's packages are missing or outdated. Install them with:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
}

async function isServerHealthy(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${API_PORT}/health`).then(
    response => response.ok,
    () => false,
  );
}

async function printAddressesWhenReady(): Promise<void> {
  while (!(await isServerHealthy())) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`
Spokeway is running. Ctrl-C stops it.
  Web client     http://localhost:${WEB_PORT}
  Phone preview  http://localhost:${PREVIEW_PORT}
  API            ${API_URL}
  Metro          http://localhost:${METRO_PORT}
`);
}

requireServerPackages();
if (!runPython('-m', 'spokeway_dev.server', 'prepare')) {
  process.exit(1);
}
void printAddressesWhenReady();
concurrently(
  [
    { name: 'server', command: `"${PYTHON_PATH}" -m spokeway_dev.server serve --reload` },
    { name: 'web', command: 'vite --config dev/web/vite.config.ts --logLevel warn' },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.ts --logLevel warn' },
    { name: 'metro', command: `npm start -s -w mobile -- --port ${METRO_PORT} --no-interactive` },
  ].map(command => ({ ...command, env })),
  { cwd: REPOSITORY_ROOT, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
