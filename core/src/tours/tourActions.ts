import type { Tour } from '../api/generated';

export type TourAction =
  'editInPlanner' | 'editDetails' | 'publish' | 'unpublish' | 'delete' | 'report' | 'block';

/** The menu of a tour. Official routes and tips have no author to block. */
export function listTourActions(tour: Pick<Tour, 'isOwn' | 'ownerId' | 'status'>): TourAction[] {
  if (tour.isOwn) {
    const publication = tour.status === 'published' ? 'unpublish' : 'publish';
    return ['editInPlanner', 'editDetails', publication, 'delete'];
  }
  return tour.ownerId ? ['editInPlanner', 'report', 'block'] : ['editInPlanner', 'report'];
}
