import { defineTranslations } from '../defineTranslations';

export const web = defineTranslations(
  {
    skipToContent: 'Skip to content',
    accountMenu: 'Account of {{name}}',
    myTours: 'My tours',
    backOffice: 'Back office',
    openPlanner: 'Open the Planner',
    backToSignIn: 'Back to sign-in',
    contact: 'Contact',
    downloadGpx: 'Download GPX',
    nameSaved: 'Your name is saved',
    notFound: {
      title: 'This page does not exist',
      message: 'The link may be incomplete, or the page has moved.',
    },
    crash: {
      message: 'Check your connection and reload the page. Your plan and your tours are safe.',
      reload: 'Reload',
    },
    deletion: {
      explanation:
        'Your profile, your experiences and all your tours, including published ones, disappear at once and are erased for good within 30 days. Files that you have downloaded stay on your devices.',
      signIn: 'Sign in first',
      signInHint: 'Use the account that you want to delete.',
    },
    map: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
    planner: {
      prompt: {
        door: 'Click the map to add a point, or search for an address.',
        node: 'Click the numbered nodes in riding order.',
        sight: 'Click a sight or a stop on the map, or search for one.',
      },
      dragHint: 'Drag a marker to move it, or drag the line to add a stopover.',
      waypoints: 'Waypoints',
      searchStopover: 'Search for a stopover',
      searchOtherStart: 'Search for another start',
      searchResults: 'Search results',
      reorder: 'Reorder {{name}}',
      reorderInstructions:
        'Press space, move the waypoint with the up and down arrow keys, and press space again. Escape cancels.',
      reorderPosition: '{{name}} is at position {{position}} of {{total}}.',
      reorderCancelled: 'The order is unchanged.',
      moveHint: 'Click its new position on the map.',
      loopStartHint: 'Click the map or search to set the start.',
      keyboardHint: 'Arrow keys move the map. Enter picks the point in the middle.',
      locationDenied: 'Location access is off in your browser. You can still use the search.',
      copyLink: 'Copy link',
      linkCopied: 'Link copied. Anyone who has it sees all the waypoints.',
      linkNotCopied: 'Copy the link from the address bar.',
      invalidLink: 'This link does not hold a complete plan. Ask for it again.',
    },
    print: {
      print: 'Print',
      preview: 'Print preview',
      map: 'Map of the route',
      strip: 'Node strip',
      stripHint:
        'Cut along the dashed lines and tape the strips to your top tube. The bold distance leads to each node.',
      noNodes: 'This route passes no numbered nodes.',
      noRoute: 'Nothing to print yet',
      noRouteHint: 'Plan a route first.',
    },
  },
  {
    skipToContent: 'Zum Inhalt',
    accountMenu: 'Konto von {{name}}',
    myTours: 'Meine Touren',
    backOffice: 'Redaktion',
    openPlanner: 'Zum Planer',
    backToSignIn: 'Zurück zur Anmeldung',
    contact: 'Kontakt',
    downloadGpx: 'GPX laden',
    nameSaved: 'Dein Name ist gespeichert',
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
    map: { zoomIn: 'Vergrößern', zoomOut: 'Verkleinern' },
    planner: {
      prompt: {
        door: 'Klicke in die Karte oder suche eine Adresse.',
        node: 'Klicke die Knotenpunkte der Reihe nach an.',
        sight: 'Klicke auf eine Sehenswürdigkeit oder Haltestelle oder suche danach.',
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
  },
);
