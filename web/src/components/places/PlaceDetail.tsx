import { mdiBike, mdiClockOutline, mdiCrosshairsGps } from '@mdi/js';
import type { PlaceDetail as DetailedPlace } from '@spokeway/core/api/generated';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { BoundingBox, Position } from '@spokeway/core/geometry/position';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { formatOpeningNotes } from '@spokeway/core/places/openingNotes';
import { getPlaceLine, getPlaceName, getRideText } from '@spokeway/core/places/placeTexts';
import type { RiderPosition } from '@spokeway/core/places/useRiderPosition';
import { type RideToPlace, useRouteToPlace } from '@spokeway/core/places/useRouteToPlace';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowserPosition } from '../../hooks/useBrowserPosition';
import { Button } from '../common/Button';
import { DetailFigure } from '../common/DetailFigure';
import { DetailHeading } from '../common/DetailHeading';
import { Icon } from '../common/Icon';
import { OfflineNotice } from '../common/OfflineNotice';
import { PagedList } from '../common/PagedList';
import { Paragraphs } from '../common/Paragraphs';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { BrowseMap } from '../map/BrowseMap';
import { MapPage } from '../map/MapPage';
import { NodeBadge } from '../route/NodeBadge';
import { TourCards } from '../tours/TourCards';
import { DepartureMonitor } from './DepartureMonitor';
import { PlacePicture } from './PlacePicture';
import { PlaceRoleButtons } from './PlaceRoleButtons';
import styles from './places.module.css';
import { PositionNotice } from './PositionNotice';

const TOURS_PER_PAGE = 5;

/** The smallest box that holds `box` and has `center` in its middle. */
function centerBox({ west, south, east, north }: BoundingBox, { lat, lon }: Position): BoundingBox {
  const lonSpan = Math.max(east - lon, lon - west);
  const latSpan = Math.max(north - lat, lat - south);
  return { west: lon - lonSpan, south: lat - latSpan, east: lon + lonSpan, north: lat + latSpan };
}

export function PlaceDetail({ place }: { place: DetailedPlace }) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const rider = useBrowserPosition();
  const ride = useRouteToPlace(rider.position, place);
  const name = getPlaceName(t, place);
  const bounds = ride.route ? ride.map.bounds : centerBox(ride.map.bounds, place);

  // The key fits the camera again when the ride's route arrives.
  const map = (
    <BrowseMap
      key={JSON.stringify(bounds)}
      mapRef={mapRef}
      accessibilityLabel={t('places.mapOfPlace', { name })}
      initialBounds={bounds}
      content={ride.map.content}
    />
  );

  return (
    <MapPage title={name} map={map} actions={<PlaceRoleButtons place={place} />}>
      <OfflineNotice />
      {(place.imageUrl || !place.stopId) && (
        <DetailFigure credit={place.imageUrl && place.imageCredit}>
          <PlacePicture place={place} />
        </DetailFigure>
      )}
      <Stack>
        <DetailHeading overline={getPlaceLine(t, place, place.city)} title={name} />
        <Paragraphs text={place.description} />
        {place.openingNotes && (
          <Fact
            icon={<Icon path={mdiClockOutline} size={28} />}
            label={t('places.openingNotes')}
            text={formatOpeningNotes(t, place.openingNotes)}
          />
        )}
      </Stack>
      {place.stopId && <DepartureMonitor stopId={place.stopId} />}
      <RideSection place={place} rider={rider} ride={ride} />
      <PassingTours placeId={place.id} />
    </MapPage>
  );
}

function Fact({ icon, label, text }: { icon: ReactNode; label: string; text: string }) {
  return (
    <div className={styles.fact}>
      {icon}
      <div>
        <Text size="label" isMuted>
          {label}
        </Text>
        <Paragraphs text={text} />
      </div>
    </div>
  );
}

function RideSection(props: { place: DetailedPlace; rider: RiderPosition; ride: RideToPlace }) {
  const { place, rider, ride } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const node = place.nearestNode;

  return (
    <Stack as="section" gap="md">
      <h2>{t('places.byBike')}</h2>
      {node && (
        <Fact
          icon={<NodeBadge number={node.number} />}
          label={t('places.nearestNode')}
          text={t('places.nodeDistance', { distance: formatters.formatDistance(node.distanceM) })}
        />
      )}
      {rider.position ? (
        <Fact
          icon={<Icon path={mdiBike} size={28} />}
          label={t('webBrowsing.yourRide')}
          text={getRideText(t, formatters, ride)}
        />
      ) : (
        <Row>
          <Button
            variant="outlined"
            icon={mdiCrosshairsGps}
            isLoading={rider.isLocating}
            onClick={() => rider.locateRider()}
          >
            {t('webBrowsing.showRide')}
          </Button>
        </Row>
      )}
      <PositionNotice failure={rider.failure} />
    </Stack>
  );
}

/** Renders nothing for a place that no tour passes. */
function PassingTours({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const source = usePagedList('listTours', { placeId, limit: TOURS_PER_PAGE });

  if (!source.items?.length && !source.error) {
    return null;
  }
  return (
    <Stack as="section" gap="md">
      <h2>{t('places.passingTours')}</h2>
      <PagedList source={source} skeleton={null} emptyState={null}>
        {tours => <TourCards tours={tours} layout="row" showsKind />}
      </PagedList>
    </Stack>
  );
}
