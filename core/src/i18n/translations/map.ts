import { defineTranslations } from '../defineTranslations';

export const map = defineTranslations(
  {
    missingTokenTitle: 'The map is not set up',
    missingTokenMessage: 'This build of the app has no Mapbox access token.',
    improveMap: 'Improve this map',
  },
  {
    missingTokenTitle: 'Die Karte ist nicht eingerichtet',
    missingTokenMessage: 'Dieser Version der App fehlt das Mapbox-Zugriffstoken.',
    improveMap: 'Diese Karte verbessern',
  },
);
