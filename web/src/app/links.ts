import { generatePath } from 'react-router';

import { PATHS } from './paths';

export function getTourPath(tourId: string): string {
  return generatePath(PATHS.tour, { tourId });
}

export function getTourPrintPath(tourId: string): string {
  return generatePath(PATHS.printTour, { tourId });
}

export function getPlacePath(placeId: string): string {
  return generatePath(PATHS.place, { placeId });
}
