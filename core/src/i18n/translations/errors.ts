import { defineTranslations } from '../defineTranslations';

/** Keyed by the `code` of an API error. A code without an entry gets `unknown`. */
export const errors = defineTranslations(
  {
    network_error: 'Spokeway cannot be reached. Check your connection and try again.',
    no_route: 'No route between these points',
    not_found: 'This is no longer available.',
    outside_planning_area: 'Outside the planning area',
    region_not_imported: 'The map is being prepared. Please try again in a few minutes.',
    unknown: 'That did not work. Please try again in a moment.',
  },
  {
    network_error: 'Spokeway ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    no_route: 'Keine Route zwischen diesen Punkten',
    not_found: 'Das ist nicht mehr verfügbar.',
    outside_planning_area: 'Außerhalb des Planungsgebiets',
    region_not_imported: 'Die Karte wird vorbereitet. Bitte versuche es in ein paar Minuten.',
    unknown: 'Das hat nicht geklappt. Bitte versuche es gleich noch einmal.',
  },
);
