import type { backOfficeReports as english } from '../en/backOfficeReports';

export const backOfficeReports: typeof english = {
  subtitle: 'Gemeldete Inhalte, die ältesten zuerst.',
  views: { open: 'Offene Meldungen', suspended: 'Gesperrte Konten' },
  empty: 'Keine offenen Meldungen',
  emptyMessage: 'Gemeldete Touren und Erfahrungsberichte erscheinen hier.',
  tourBy: 'Tour von {{name}}',
  operatorTour: 'Offizielle Route oder Tipp',
  experienceBy: 'Erfahrungsbericht von {{name}}',
  noText: 'Kein Text',
  dismiss: 'Verwerfen',
  remove: 'Inhalt entfernen',
  suspend: 'Konto sperren',
  removeTitle: 'Diesen Inhalt entfernen?',
  removeMessage: 'Er wird endgültig gelöscht, auch im Konto, aus dem er stammt.',
  withdrawMessage: 'Die Route wird zum Entwurf, damit du sie korrigieren kannst.',
  suspendTitle: '{{name}} sperren?',
  suspendMessage:
    'Das Konto wird abgemeldet und kann sich nicht mehr anmelden. Seine Touren und Erfahrungsberichte bleiben verborgen, bis du die Sperre aufhebst.',
  done: { dismiss: 'Meldung verworfen', remove: 'Inhalt entfernt', suspend: 'Konto gesperrt' },
  noSuspensions: 'Keine gesperrten Konten',
  suspendedSince: 'Gesperrt seit {{date}}',
  lift: 'Sperre aufheben',
  lifted: '{{name}} kann sich wieder anmelden.',
};
