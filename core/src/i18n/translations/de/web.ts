import type { web as english } from '../en/web';

export const web: typeof english = {
  skipToContent: 'Zum Inhalt',
  accountMenu: 'Konto von {{name}}',
  myTours: 'Meine Touren',
  backOffice: 'Redaktion',
  openPlanner: 'Zum Planer',
  backToSignIn: 'Zurück zur Anmeldung',
  downloadGpx: 'GPX laden',
  nameSaved: 'Dein Name ist gespeichert',
  languageNotLoaded:
    'Die Sprache wurde nicht geladen. Prüfe deine Verbindung und lade die Seite neu.',
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Vielleicht ist der Link unvollständig oder die Seite umgezogen.',
  },
  crash: {
    message:
      'Prüfe deine Verbindung und lade die Seite neu. Deine Planung und deine Touren bleiben erhalten.',
    reload: 'Neu laden',
  },
  deletion: {
    explanation:
      'Dein Profil, deine Erfahrungen und alle deine Touren, auch veröffentlichte, verschwinden sofort und werden innerhalb von 30 Tagen endgültig gelöscht. Heruntergeladene Dateien bleiben auf deinen Geräten.',
    signIn: 'Melde dich zuerst an',
    signInHint: 'Nimm das Konto, das du löschen möchtest.',
  },
  map: {
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    aerialImagery: 'Luftbilder',
    failed: 'Die Karte lädt nicht',
    unavailable: 'Keine Karte in diesem Browser',
    unavailableMessage:
      'Schalte die Grafikbeschleunigung (WebGL) ein oder nimm einen anderen Browser.',
  },
  planner: {
    prompt: {
      door: 'Klicke in die Karte oder suche eine Adresse.',
      node: 'Klicke die Knotenpunkte der Reihe nach an.',
      sight: 'Klicke auf eine Sehenswürdigkeit oder Haltestelle oder suche danach.',
    },
    tips: {
      roles: 'Ein Rechtsklick in die Karte setzt Start, Zwischenziel oder Ziel.',
      phone: 'Speichere eine Tour, und die App auf dem Handy führt dich hindurch.',
    },
    dragHint: 'Ziehe eine Markierung, um sie zu versetzen, oder die Linie für ein Zwischenziel.',
    waypoints: 'Wegpunkte',
    searchStopover: 'Zwischenziel suchen',
    searchOtherStart: 'Anderen Start suchen',
    searchResults: 'Suchergebnisse',
    reorder: '{{name}} umsortieren',
    reorderInstructions:
      'Drücke die Leertaste, verschiebe den Wegpunkt mit den Pfeiltasten und drücke noch einmal die Leertaste. Escape bricht ab.',
    reorderPosition: '{{name}} steht an Position {{position}} von {{total}}.',
    reorderCancelled: 'Die Reihenfolge bleibt unverändert.',
    moveHint: 'Klicke in der Karte auf die neue Stelle.',
    loopStartHint: 'Klicke den Start in der Karte an oder suche ihn.',
    keyboardHint: 'Die Pfeiltasten bewegen die Karte. Enter wählt den Punkt in der Mitte.',
    locationDenied: 'Der Standortzugriff ist im Browser aus. Du kannst trotzdem suchen.',
    copyLink: 'Link kopieren',
    linkCopied: 'Link kopiert. Wer ihn hat, sieht alle Wegpunkte.',
    linkNotCopied: 'Kopiere den Link aus der Adresszeile.',
    invalidLink: 'Dieser Link enthält keine vollständige Planung. Lass ihn dir neu schicken.',
  },
  print: {
    print: 'Drucken',
    preview: 'Druckvorschau',
    map: 'Karte der Route',
    strip: 'Knotenstreifen',
    stripHint:
      'An den gestrichelten Linien ausschneiden und aufs Oberrohr kleben. Fett steht die Strecke bis zum Knoten.',
    noNodes: 'Diese Route führt über keine Knotenpunkte.',
    noRoute: 'Noch nichts zu drucken',
    noRouteHint: 'Plane zuerst eine Route.',
  },
};
