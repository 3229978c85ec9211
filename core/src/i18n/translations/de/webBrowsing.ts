import type { webBrowsing as english } from '../en/webBrowsing';

export const webBrowsing: typeof english = {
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
  yourRide: 'Deine Fahrt',
  reportReason: 'Worum geht es?',
};
