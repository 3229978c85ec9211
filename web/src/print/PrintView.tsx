import { mdiArrowLeft, mdiPrinterOutline } from '@mdi/js';
import type { Route } from '@spokeway/core/api/generated';
import { useRouteClosures } from '@spokeway/core/closures/useRouteClosures';
import { getBoundingBox } from '@spokeway/core/geometry/position';
import { getRouteMapContent } from '@spokeway/core/route/routeMapContent';
import { type CSSProperties, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { To } from 'react-router';

import { Button, ButtonLink } from '../components/common/Button';
import { DocumentTitle } from '../components/common/Page';
import { MapView } from '../components/map/MapView';
import { ClosureNotices } from '../components/route/ClosureNotices';
import { ElevationChart } from '../components/route/ElevationChart';
import { RouteFigures } from '../components/route/RouteFigures';
import { useElementSize } from '../hooks/useElementSize';
import { NodeStrip } from './NodeStrip';
import styles from './PrintView.module.css';

/** The 210 mm of A4. */
const SHEET_WIDTH_PX = 794;

interface PrintViewProps {
  title: string;
  route: Route;
  backTo: To;
}

/**
 * The sheet has its printed layout on screen too, so that the map needs no redraw for printing.
 * A narrow window scales it down.
 */
export function PrintView({ title, route, backTo }: PrintViewProps) {
  const { t } = useTranslation();
  const { closureLines } = useRouteClosures(route.geometry);
  const content = useMemo(
    () => ({ ...getRouteMapContent(route), closureLines }),
    [route, closureLines],
  );
  const [isMapDrawn, setIsMapDrawn] = useState(false);
  const [observePreview, previewSize] = useElementSize();
  const scale = Math.min(previewSize.width / SHEET_WIDTH_PX, 1);
  const previewStyle = { '--preview-scale': scale } as CSSProperties;

  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <div className={styles.toolbar}>
        <ButtonLink variant="text" icon={mdiArrowLeft} to={backTo}>
          {t('common.back')}
        </ButtonLink>
        <Button icon={mdiPrinterOutline} isLoading={!isMapDrawn} onClick={() => window.print()}>
          {t('web.print.print')}
        </Button>
      </div>
      <div ref={observePreview} className={styles.preview} style={previewStyle}>
        <article data-theme="light" className={styles.sheet}>
          <header className={styles.header}>
            <h1>{title}</h1>
            <span>Spokeway</span>
          </header>
          <div className={styles.map}>
            <MapView
              accessibilityLabel={t('web.print.map')}
              mapStyle="street"
              colorScheme="light"
              initialBounds={getBoundingBox(route.geometry.coordinates)}
              content={content}
              isInteractive={false}
              isPrintable
              onMapCreated={map => map.once('idle', () => setIsMapDrawn(true))}
            />
          </div>
          <div className={styles.figures}>
            <RouteFigures route={route} />
            <ElevationChart elevation={route.elevation} plotHeight={40} />
          </div>
          <div className={styles.closures}>
            <ClosureNotices geometry={route.geometry} />
          </div>
          <NodeStrip route={route} />
        </article>
      </div>
    </div>
  );
}
