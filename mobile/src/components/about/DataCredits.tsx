import type { Region } from '@spokeway/core/api/generated';
import { IMAGERY_CREDIT, MAPBOX_CREDIT, OSM_CREDIT } from '@spokeway/core/map/base/useBaseMap';
import { useTranslation } from 'react-i18next';

import { ProfileSection } from '../account/ProfileSection';
import { ListRow } from '../common/ListRow';
import { LinkRow } from './LinkRow';

export function DataCredits({ region }: { region: Region | undefined }) {
  const { t } = useTranslation();

  return (
    <ProfileSection title={t('about.data')}>
      <LinkRow
        icon="map-outline"
        title={t('about.mapData')}
        subtitle={t('about.osmCredit')}
        url={OSM_CREDIT.url}
      />
      {!!region?.elevationAttribution && (
        <ListRow
          icon="terrain"
          title={t('about.elevation')}
          subtitle={region.elevationAttribution}
        />
      )}
      {region?.cityMap && (
        <ListRow
          icon="city-variant-outline"
          title={t('about.cityMap')}
          subtitle={region.cityMap.attribution}
        />
      )}
      <LinkRow
        icon="satellite-variant"
        title={t('about.aerial')}
        subtitle={`${MAPBOX_CREDIT.text}, ${IMAGERY_CREDIT.text}`}
        url={MAPBOX_CREDIT.url}
      />
    </ProfileSection>
  );
}
