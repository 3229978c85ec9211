import type { Plugin } from 'vite';

const APPLE_SCRIPT_ORIGIN = 'https://appleid.cdn-apple.com';

function buildPolicy(apiUrl: string): string {
  const { origin } = new URL(apiUrl);
  return [
    "default-src 'self'",
    `script-src 'self' ${APPLE_SCRIPT_ORIGIN}`,
    // The host of the city map's tiles is a setting of the region, unknown at build time.
    `connect-src 'self' ${origin} ${origin.replace(/^http/, 'ws')} https:`,
    `img-src 'self' ${origin} data: blob:`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
  ].join('; ');
}

/** Puts the policy into the built page, so that it applies on any static host. */
export function createContentSecurityPolicyPlugin(apiUrl: string): Plugin {
  return {
    name: 'content-security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: { 'http-equiv': 'Content-Security-Policy', content: buildPolicy(apiUrl) },
        injectTo: 'head-prepend',
      },
    ],
  };
}
