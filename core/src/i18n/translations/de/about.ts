import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'Über Spokeway',
  tagline: 'Radtour planen, den Nummern folgen.',
  region: 'Planungsgebiet: {{name}}',
  operator: 'Betreiber',
  contact: 'Kontakt',
  data: 'Daten und Karten',
  mapData: 'Karte, Routen und Orte',
  osmCredit: '© OpenStreetMap-Mitwirkende, Open Database Licence',
  elevation: 'Höhendaten',
  cityMap: 'Stadtplan',
  aerial: 'Kartendarstellung und Luftbilder',
  licenses: 'Lizenzen',
  libraries: 'Open-Source-Software',
  librariesHint: 'Die Bibliotheken und Schriften in Spokeway',
};
