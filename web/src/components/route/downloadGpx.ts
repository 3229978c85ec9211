import type { Route } from '@spokeway/core/api/generated';
import { toGpxFileName } from '@spokeway/core/gpx/fileName';
import { GPX_MIME_TYPE, writeGpx } from '@spokeway/core/gpx/writeGpx';

/** Hands the file to the browser's downloads. */
export function downloadGpx(title: string, route: Route): void {
  const url = URL.createObjectURL(new Blob([writeGpx(title, route)], { type: GPX_MIME_TYPE }));
  Object.assign(document.createElement('a'), { href: url, download: toGpxFileName(title) }).click();
  setTimeout(() => URL.revokeObjectURL(url));
}
