import type { TFunction } from 'i18next';

import type { Region } from '../api/generated';
import { IMAGERY_CREDIT, MAPBOX_CREDIT, OSM_CREDIT } from '../map/base/useBaseMap';

export interface DataCredit {
  /** The key of the credit's title in `about`. */
  subject: 'mapData' | 'elevation' | 'cityMap' | 'aerial';
  text: string;
  url?: string;
}

/** The sources of the data and maps. `region` adds those that its operator has configured. */
export function listDataCredits(t: TFunction, region: Region | undefined): DataCredit[] {
  const credits: DataCredit[] = [
    { subject: 'mapData', text: t('about.osmCredit'), url: OSM_CREDIT.url },
    { subject: 'elevation', text: region?.elevationAttribution ?? '' },
    { subject: 'cityMap', text: region?.cityMap?.attribution ?? '' },
    {
      subject: 'aerial',
      text: `${MAPBOX_CREDIT.text}, ${IMAGERY_CREDIT.text}`,
      url: MAPBOX_CREDIT.url,
    },
  ];
  return credits.filter(credit => credit.text !== '');
}
