import { mdiClose } from '@mdi/js';
import type { Position } from '@spokeway/core/geometry/position';
import { type MapLibreMap, Popup } from 'maplibre-gl';
import { type ComponentProps, type PropsWithChildren, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { RowContent } from '../common/ListRow';
import styles from './MapPopup.module.css';

const MARKER_CLEARANCE_PX = 20;

interface MapPopupProps extends PropsWithChildren, ComponentProps<typeof RowContent> {
  map: MapLibreMap;
  position: Position;
  onClose(): void;
}

/** A card at a position of the map. React renders its content, so users' text stays text. */
export function MapPopup({ map, position, onClose, children, ...heading }: MapPopupProps) {
  const { t } = useTranslation();
  const [container] = useState(() => document.createElement('div'));
  const { lat, lon } = position;

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    const popup = new Popup({
      className: styles.popup,
      closeButton: false,
      closeOnClick: false,
      focusAfterOpen: false,
      maxWidth: 'none',
      offset: MARKER_CLEARANCE_PX,
    });
    popup.setLngLat([lon, lat]).setDOMContent(container).addTo(map);
    // In a narrow window, the map scrolls away with the page.
    map.getContainer().scrollIntoView({ block: 'nearest' });
    container.querySelector<HTMLElement>('[role="dialog"]')?.focus({ preventScroll: true });
    return () => {
      // React has emptied the container by now, which moves the focus to the body.
      if (document.activeElement === document.body) {
        opener?.focus({ preventScroll: true });
      }
      popup.remove();
    };
  }, [container, lat, lon, map]);

  return createPortal(
    <div
      role="dialog"
      aria-label={heading.title}
      tabIndex={-1}
      className={styles.card}
      onKeyDown={event => event.key === 'Escape' && onClose()}
    >
      <div className={styles.heading}>
        <RowContent {...heading} />
      </div>
      {children}
      <IconButton
        icon={mdiClose}
        label={t('common.close')}
        className={styles.closeButton}
        onClick={onClose}
      />
    </div>,
    container,
  );
}
