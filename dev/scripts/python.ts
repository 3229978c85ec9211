import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');

/** Makes the `spokeway` and `spokeway_dev` packages importable. */
export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: ['server', 'dev'].map(name => path.join(REPOSITORY_ROOT, name)).join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};
