import type { gpxErrors as english } from '../en/gpxErrors';

export const gpxErrors: typeof english = {
  too_large: 'Diese Datei ist größer als 10 MB, die Grenze für GPX-Dateien.',
  empty: 'Diese Datei ist leer.',
  not_xml: 'Das ist keine GPX-Datei: Sie enthält kein XML.',
  malformed: 'Diese Datei ist unvollständig oder beschädigt. Exportiere sie noch einmal.',
  not_gpx: 'Diese Datei hat ein anderes Format. Exportiere die Tour als GPX.',
  waypoints_only: 'Diese Datei enthält nur Wegpunkte und keinen Track.',
  no_track: 'Diese Datei enthält weder Track noch Route.',
  invalid_point: 'Diese Datei enthält einen Punkt mit ungültigen Koordinaten.',
};
