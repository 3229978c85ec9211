import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  crashMessage: 'Deine gespeicherten Touren und Downloads bleiben erhalten.',
  delete: 'Löschen',
  errorTitle: 'Etwas ist schiefgelaufen',
  hidePassword: 'Passwort verbergen',
  loading: 'Wird geladen',
  node: 'Knotenpunkt {{number}}',
  offlineNotice: 'Du bist offline. Gespeicherte Touren funktionieren weiter.',
  offlineTitle: 'Du bist offline',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  showPassword: 'Passwort anzeigen',
  tabs: {
    discover: 'Entdecken',
    planner: 'Planer',
    tours: 'Touren',
    places: 'Orte',
    profile: 'Profil',
  },
};
