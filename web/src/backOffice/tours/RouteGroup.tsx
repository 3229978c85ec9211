import { mdiPencilOutline, mdiRefresh, mdiTrayArrowUp } from '@mdi/js';
import { type OperatorTour, useRefreshOperatorTourMutation } from '@spokeway/core/api/generated';
import { readGpxSource } from '@spokeway/core/backOffice/routeSource';
import type { OperatorTourForm } from '@spokeway/core/backOffice/useOperatorTourForm';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getGpxErrorText } from '@spokeway/core/gpx/gpxError';
import { checkGpxSize } from '@spokeway/core/gpx/parseGpx';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Stack';
import { NodeSequence } from '../../components/route/NodeSequence';
import { RouteFigures } from '../../components/route/RouteFigures';
import { useBanner } from '../../hooks/useBanner';
import { FieldGroup } from '../components/fields';
import { FileButton } from '../components/FileButton';

interface RouteGroupProps {
  form: OperatorTourForm;
  tour: OperatorTour | undefined;
  onDraw(): void;
}

/** The tour's figures, and the ways to replace its route. */
export function RouteGroup({ form, tour, onDraw }: RouteGroupProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const gpx = useGpxUpload(form);
  const source = form.source.field.value;
  const route = source?.route ?? tour;

  return (
    <FieldGroup
      label={t('backOffice.tours.route')}
      hint={route ? undefined : t('backOffice.tours.routeHint')}
      error={gpx.errorText ?? form.source.fieldState.error?.message}
    >
      {route && <RouteFigures route={route} />}
      {route && route.nodes.length > 0 && <NodeSequence nodes={route.nodes} />}
      {source && source.unmatchedM > 0 && (
        <Notice>
          {t('backOffice.tours.unmatched', { distance: formatDistance(source.unmatchedM) })}
        </Notice>
      )}
      <Row>
        <FileButton
          icon={mdiTrayArrowUp}
          accept=".gpx"
          isLoading={gpx.isReading}
          onFile={gpx.readFile}
        >
          {t('backOffice.tours.uploadGpx')}
        </FileButton>
        <Button variant="tonal" icon={mdiPencilOutline} onClick={onDraw}>
          {t('backOffice.tours.draw')}
        </Button>
        {tour && !source && <RefreshButton tourId={tour.id} />}
      </Row>
    </FieldGroup>
  );
}

function useGpxUpload(form: OperatorTourForm) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isReading, setIsReading] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function readFile(file: File) {
    setIsReading(true);
    setErrorText(undefined);
    try {
      checkGpxSize(file.size);
      const { source, name } = await dispatch(
        readGpxSource(new Uint8Array(await file.arrayBuffer())),
      );
      form.source.field.onChange(source);
      form.suggestTitle(name ?? file.name.replace(/\.gpx$/i, ''));
    } catch (error) {
      setErrorText(getGpxErrorText(t, error));
    }
    setIsReading(false);
  }

  return { readFile, isReading, errorText };
}

function RefreshButton({ tourId }: { tourId: string }) {
  const { t } = useTranslation();
  const { showBanner, showErrorBanner } = useBanner();
  const [refreshTour, { isLoading }] = useRefreshOperatorTourMutation();
  const refreshRoute = () =>
    refreshTour(tourId)
      .unwrap()
      .then(() => showBanner(t('backOffice.tours.refreshed')), showErrorBanner);

  return (
    <Button variant="text" icon={mdiRefresh} isLoading={isLoading} onClick={refreshRoute}>
      {t('backOffice.tours.refresh')}
    </Button>
  );
}
