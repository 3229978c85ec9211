import { route } from '@spokeway/core/i18n/translations/en/route';
import * as markers from '@spokeway/core/map/overlay/markerFeatures';

import { MAP_IMAGE_ASSETS } from './mapImageAssets';

const POSITION = { lat: 51.5, lon: 7 };
const PLACE = { ...POSITION, id: 'p', name: '', category: 'sight', rank: 90 };

test('every image that a marker names is bundled', () => {
  const nodes = [{ ...POSITION, id: 'a', number: 1234567890 }];
  const subcategories = [...Object.keys(route.subcategory), 'addedByNewerServer'];
  const kinds = ['ferry', 'steps', 'pushing', 'closure'] as const;
  const imageNames = [
    markers.buildNodeFeatures(nodes),
    markers.buildRouteNodeFeatures(nodes),
    markers.buildPlaceFeatures(
      subcategories.map(subcategory => ({ ...PLACE, subcategory })),
      false,
    ),
    markers.buildRouteMarkerFeatures(kinds.map(kind => ({ ...POSITION, kind }))),
    markers.buildWaypointFeatures([
      { ...POSITION, role: 'start', nodeNumber: null },
      { ...POSITION, role: 'destination', nodeNumber: null },
    ]),
    markers.buildRiderFeatures({ ...POSITION, headingDeg: 0 }),
    markers.buildRiderFeatures({ ...POSITION, headingDeg: null }),
  ].flatMap(({ features }) => features.map(feature => feature.properties.image));

  expect(Object.keys(MAP_IMAGE_ASSETS)).toEqual(expect.arrayContaining(imageNames));
});
