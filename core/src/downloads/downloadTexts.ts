import type { TFunction } from 'i18next';

import type { Formatters } from '../format/createFormatters';
import type { DownloadSummary } from './download';

/** Such as "15.2 km · Turn by turn". */
export function getStatusLine(
  t: TFunction,
  { formatDistance }: Formatters,
  summary: DownloadSummary | null,
): string {
  return summary
    ? `${formatDistance(summary.distanceM)} · ${t(`downloads.matchLabels.${summary.matchStatus}`)}`
    : t('downloads.damaged');
}

/** Says why turns and nodes are missing. Null when none are. */
export function getMatchNotice(t: TFunction, { matchStatus }: DownloadSummary): string | null {
  return matchStatus === 'full' ? null : t(`downloads.matchNotices.${matchStatus}`);
}
