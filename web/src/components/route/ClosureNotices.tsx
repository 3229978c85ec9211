import { mdiBoomGateAlertOutline } from '@mdi/js';
import type { LineString } from '@spokeway/core/api/generated';
import { useRouteClosures } from '@spokeway/core/closures/useRouteClosures';

import { Notice } from '../common/Notice';

/** A warning for each closure on the line. */
export function ClosureNotices({ geometry }: { geometry: LineString }) {
  return useRouteClosures(geometry).warnings.map(({ id, text }) => (
    <Notice key={id} icon={mdiBoomGateAlertOutline}>
      {text}
    </Notice>
  ));
}
