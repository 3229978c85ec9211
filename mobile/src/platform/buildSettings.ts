import type { BuildSettings } from './platform';

// Babel replaces each variable of buildSettings.config.js with its value at build time.
declare const process: { env: Record<string, string | undefined> };

// A release cannot fall back to this: babel.config.js refuses to build without API_URL.
const DEVELOPMENT_API_URL = 'http://localhost:5050';

export const buildSettings: BuildSettings = {
  apiUrl: process.env.API_URL || DEVELOPMENT_API_URL,
  mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || null,
};
