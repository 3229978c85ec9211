/**
 * The device's copy of the saved tours. Each tour has two keys, so that a change rewrites no other
 * tour and a list reads no route.
 * The card is written last and removed first: where it exists, the whole tour does.
 */
import type { Tour, TourCard } from '../api/generated';
import type { ListableStorage } from '../store/coreServices';
import { isTour, isTourCard } from './tourGuards';

const KEY_PREFIX = 'savedTours/';

const getCardKey = (tourId: string) => `${KEY_PREFIX}${tourId}/card`;
const getTourKey = (tourId: string) => `${KEY_PREFIX}${tourId}/tour`;

/** Resolves to null for a value that is missing, unreadable or corrupt. */
async function readValue<Value>(
  storage: ListableStorage,
  key: string,
  isValid: (value: unknown) => value is Value,
): Promise<Value | null> {
  try {
    const value: unknown = JSON.parse((await storage.getItem(key)) ?? 'null');
    return isValid(value) ? value : null;
  } catch {
    return null;
  }
}

export async function listStoredTourIds(storage: ListableStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  return [...new Set(keys.map(key => key.slice(KEY_PREFIX.length, key.lastIndexOf('/'))))];
}

export function readCard(storage: ListableStorage, tourId: string): Promise<TourCard | null> {
  return readValue(storage, getCardKey(tourId), isTourCard);
}

export function readTour(storage: ListableStorage, tourId: string): Promise<Tour | null> {
  return readValue(storage, getTourKey(tourId), isTour);
}

export function writeCard(storage: ListableStorage, card: TourCard): Promise<void> {
  return storage.setItem(getCardKey(card.id), JSON.stringify(card));
}

export async function writeTour(storage: ListableStorage, tour: Tour): Promise<TourCard> {
  const { geometry, elevation, waypoints, nodes, maneuvers, sections, sights, ...card } = tour;
  await storage.setItem(getTourKey(tour.id), JSON.stringify(tour));
  await writeCard(storage, card);
  return card;
}

export async function removeTour(storage: ListableStorage, tourId: string): Promise<void> {
  await storage.removeItem(getCardKey(tourId));
  await storage.removeItem(getTourKey(tourId));
}
