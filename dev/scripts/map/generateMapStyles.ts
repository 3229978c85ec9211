/** Writes the street styles that the server serves, from their definition in core/. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildStreetStyle } from '@spokeway/core/map/base/baseStyle';

import { REPOSITORY_ROOT } from '../python';

// The server replaces this with its own address.
const API_URL_PLACEHOLDER = '{api_url}';

for (const colorScheme of ['light', 'dark'] as const) {
  writeFileSync(
    path.join(REPOSITORY_ROOT, `server/spokeway/maps/styles/${colorScheme}.json`),
    `${JSON.stringify(buildStreetStyle(API_URL_PLACEHOLDER, colorScheme))}\n`,
  );
}
