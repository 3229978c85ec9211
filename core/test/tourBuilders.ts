import type { Experience, SavedTourVersion, Tour } from '../src/api/generated';
import { createPosition, createRoute } from './routeBuilders';

/** A private tour of the user that `signInTestUser` signs in. It is also a valid card. */
export function buildTour(overrides: Partial<Tour> = {}): Tour {
  const route = createRoute({ waypoints: [createPosition(0), createPosition(3000, 4000)] });
  return {
    ...route,
    id: 'tour-1',
    version: 1,
    kind: 'private',
    status: 'saved',
    title: 'Along the canal',
    description: '',
    ownerId: 'user-1',
    ownerName: 'Alex',
    isOwn: true,
    isFavorite: false,
    isFeatured: false,
    isRoundTrip: false,
    isTrimmed: false,
    planMode: 'door',
    routingMode: 'beautiful',
    coverImageUrl: null,
    coverImageCredit: null,
    rating: null,
    ratingCount: 0,
    city: 'Testville',
    nodeCount: 0,
    firstNodeNumbers: [],
    shape: route.geometry,
    createdAt: '2026-05-01T10:00:00Z',
    updatedAt: '2026-05-01T10:00:00Z',
    ...overrides,
  };
}

export function buildOfficialTour(overrides: Partial<Tour> = {}): Tour {
  const publication = { kind: 'official', status: 'published' } as const;
  return buildTour({ ...publication, isOwn: false, ownerId: null, ownerName: null, ...overrides });
}

export function buildExperience(overrides: Partial<Experience> = {}): Experience {
  return {
    id: 'experience-1',
    tourId: 'tour-1',
    authorId: 'user-2',
    authorName: 'Kim',
    isOwn: false,
    rating: 4,
    text: 'Quiet all the way.',
    createdAt: '2026-05-02T10:00:00Z',
    ...overrides,
  };
}

export function buildPageReply<Item>(items: Item[], nextCursor: string | null = null) {
  return { data: { items, nextCursor } };
}

/** The handlers of a server on which `tours` are the user's saved tours. */
export function buildSavedTourHandlers(tours: Tour[]) {
  const versions = tours.map(({ id, version, isOwn, isFavorite }): SavedTourVersion => {
    return { id, version, isOwn, isFavorite };
  });
  return {
    'GET /me/tours/versions': () => buildPageReply(versions),
    ...Object.fromEntries(tours.map(tour => [`GET /tours/${tour.id}`, () => ({ data: tour })])),
  };
}
