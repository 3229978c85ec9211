import { mdiShieldHomeOutline } from '@mdi/js';
import type { RouteSight, Tour } from '@spokeway/core/api/generated';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useTourMapContent } from '@spokeway/core/tours/useTourMapContent';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFigure } from '../common/DetailFigure';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { Stack } from '../common/Stack';
import { BrowseMap } from '../map/BrowseMap';
import { MapPage } from '../map/MapPage';
import { PlacePopup } from '../places/PlacePopup';
import { ClosureNotices } from '../route/ClosureNotices';
import { ElevationChart } from '../route/ElevationChart';
import { NodeSequence } from '../route/NodeSequence';
import { RouteShares } from '../route/RouteShares';
import { RouteSights } from '../route/RouteSights';
import { ExperienceSection } from './ExperienceSection';
import { FavoriteButton } from './FavoriteButton';
import { TourActionBar } from './TourActionBar';
import { TourCover } from './TourCover';
import { TourMenu } from './TourMenu';
import { TourSummary } from './TourSummary';

export function TourDetail({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const highlightDistance = useRouteHighlight(mapRef, tour.geometry.coordinates);
  const [sight, setSight] = useState<RouteSight | null>(null);
  const { bounds, content: tourContent } = useTourMapContent(tour);
  const content = useMemo(() => {
    const places = sight ? [{ ...sight, category: 'sight', rank: 0 }] : [];
    return { ...tourContent, places, selection: sight };
  }, [tourContent, sight]);

  function showSight(selectedSight: RouteSight) {
    setSight(selectedSight);
    mapRef.current?.moveCamera({ center: selectedSight });
  }

  // The key fits the camera again when an edit has changed the line's extent.
  const map = (
    <BrowseMap
      key={JSON.stringify(bounds)}
      mapRef={mapRef}
      accessibilityLabel={t('tours.detail.map')}
      fitLabel={t('planner.showRoute')}
      initialBounds={bounds}
      content={content}
      onPress={() => setSight(null)}
      renderPopup={map =>
        sight && <PlacePopup map={map} place={sight} onClose={() => setSight(null)} />
      }
    />
  );

  return (
    <MapPage
      title={tour.title}
      map={map}
      chart={<ElevationChart elevation={tour.elevation} onScrub={highlightDistance} />}
      actions={<TourActionBar tour={tour} />}
    >
      <OfflineNotice />
      <TourOverview tour={tour} />
      <RouteShares sections={tour.sections} />
      <RouteSights sights={tour.sights} onSelect={showSight} />
      <ExperienceSection tourId={tour.id} />
    </MapPage>
  );
}

function TourOverview({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const actions = (
    <>
      <FavoriteButton tour={tour} />
      <TourMenu tour={tour} />
    </>
  );

  return (
    <>
      <TourSummary tour={tour} actions={actions}>
        <TourNotices tour={tour} />
      </TourSummary>
      {tour.coverImageUrl && (
        <DetailFigure credit={tour.coverImageCredit}>
          <TourCover tour={tour} />
        </DetailFigure>
      )}
      {tour.nodes.length > 0 && (
        <Stack as="section" gap="md">
          <h2>{t('route.followNumbers')}</h2>
          <NodeSequence nodes={tour.nodes} hasLegDistances />
        </Stack>
      )}
    </>
  );
}

function TourNotices({ tour }: { tour: Tour }) {
  const { t } = useTranslation();

  return (
    <>
      <ClosureNotices geometry={tour.geometry} />
      {tour.routingMode === 'shortest' && <Notice>{t('route.unpavedNotice')}</Notice>}
      {tour.isTrimmed && (
        <Notice tone="info" icon={mdiShieldHomeOutline}>
          {t('tours.detail.trimmed')}
        </Notice>
      )}
    </>
  );
}
