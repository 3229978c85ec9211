import { mdiMapOutline } from '@mdi/js';
import { GPUInitializationError } from 'maplibre-gl';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import styles from './MapPlaceholder.module.css';

/** Keeps the page around the map usable in a browser without WebGL 2. Other errors pass. */
export class MapErrorBoundary extends Component<PropsWithChildren, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error instanceof GPUInitializationError) {
      return <MapUnavailable />;
    }
    if (error) {
      throw error;
    }
    return this.props.children;
  }
}

function MapUnavailable() {
  const { t } = useTranslation();
  return (
    <div className={styles.frame}>
      <EmptyState
        icon={mdiMapOutline}
        title={t('web.map.unavailable')}
        message={t('web.map.unavailableMessage')}
      />
    </div>
  );
}
