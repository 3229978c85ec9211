import { execFileSync } from 'node:child_process';

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  try {
    const command = 'command -v chromium || command -v chromium-browser';
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}
