import { defineTranslations } from '../defineTranslations';

export const webBrowsing = defineTranslations(
  {
    discoverSubtitle: 'Routes, sights and tips for your next ride',
    toursSubtitle: 'Official routes, tour tips and rides from the community',
    category: 'Category',
    subcategory: 'Kind of place',
    length: 'Length',
    showMore: 'Show more',
    seeAllOf: 'See all: {{name}}',
    browsePlaces: 'Browse places',
    noFavoritesMessage: 'Click the heart on a tour to keep it here and on your phone.',
    privateTourMessage: 'It was deleted or is not public. If it is yours, sign in to see it.',
    placeUnavailable: 'Place not available',
    allSubcategories: 'All kinds',
    showRide: 'Route from my location',
    mapFailed: 'The map did not load.',
    yourRide: 'Your ride',
    reportReason: 'What is wrong?',
  },
  {
    discoverSubtitle: 'Routen, Sehenswertes und Tipps für deine nächste Fahrt',
    toursSubtitle: 'Offizielle Routen, Tourentipps und Touren aus der Community',
    category: 'Kategorie',
    subcategory: 'Art des Ortes',
    length: 'Länge',
    showMore: 'Mehr anzeigen',
    seeAllOf: 'Alle anzeigen: {{name}}',
    browsePlaces: 'Orte ansehen',
    noFavoritesMessage:
      'Klicke bei einer Tour auf das Herz, dann findest du sie hier und auf dem Handy.',
    privateTourMessage:
      'Sie wurde gelöscht oder ist nicht öffentlich. Wenn sie dir gehört, melde dich an.',
    placeUnavailable: 'Ort nicht verfügbar',
    allSubcategories: 'Alle Arten',
    showRide: 'Route ab meinem Standort',
    mapFailed: 'Die Karte lädt nicht.',
    yourRide: 'Deine Fahrt',
    reportReason: 'Worum geht es?',
  },
);
