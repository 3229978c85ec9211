import type { TFunction } from 'i18next';

import type { TourCard } from '../api/generated';
import type { Formatters } from '../format/createFormatters';
import { joinFacts } from '../format/joinFacts';

/** "Official route · Bunnik" */
export function getKindLine(t: TFunction, { kind, isOwn, city }: TourCard): string {
  return joinFacts([t(`tours.kind.${isOwn && kind === 'community' ? 'published' : kind}`), city]);
}

/** "Round trip · Bunnik" */
export function getCourseLine(t: TFunction, { isRoundTrip, city }: TourCard): string {
  return joinFacts([t(isRoundTrip ? 'tours.roundTrip' : 'tours.oneWay'), city]);
}

/** "14.9 km · 0:59 h · ↑ 64 m" */
export function getFiguresLine(formatters: Formatters, tour: TourCard): string {
  return joinFacts([
    formatters.formatDistance(tour.distanceM),
    formatters.formatDuration(tour.durationS),
    tour.ascentM !== null && `↑\u00A0${formatters.formatElevation(tour.ascentM)}`,
  ]);
}

/** "3 experiences · Round trip · by Alex" */
export function getFactsLine(t: TFunction, tour: TourCard): string {
  const { isOwn, isRoundTrip, ownerName, ratingCount } = tour;
  return joinFacts([
    ratingCount > 0 && t('tours.experiences.count', { count: ratingCount }),
    t(isRoundTrip ? 'tours.roundTrip' : 'tours.oneWay'),
    !isOwn && ownerName && t('tours.detail.author', { name: ownerName }),
  ]);
}
