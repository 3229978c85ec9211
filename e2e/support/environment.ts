const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 5150);

export const API_PORT = BASE_PORT;
export const PREVIEW_PORT = BASE_PORT + 1;
export const WEB_PORT = BASE_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

/** A spec of the web client starts with `test.use(WEB_OPTIONS)`. */
export const WEB_OPTIONS = { baseURL: WEB_URL, viewport: { width: 1440, height: 900 } };
