import type { map as english } from '../en/map';

export const map: typeof english = {
  missingTokenTitle: 'Die Karte ist nicht eingerichtet',
  missingTokenMessage: 'Dieser Version der App fehlt das Mapbox-Zugriffstoken.',
  improveMap: 'Diese Karte verbessern',
};
