import type { Route } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { FIGURE_NAMES, getRouteFigures } from '@spokeway/core/route/routeFigures';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import styles from './RouteFigures.module.css';

interface RouteFiguresProps {
  route: Pick<Route, 'distanceM' | 'durationS' | 'ascentM' | 'descentM'>;
  /** Mutes figures that belong to a previous plan. */
  isStale?: boolean;
}

export function RouteFigures({ route, isStale }: RouteFiguresProps) {
  const { t } = useTranslation();
  const figures = getRouteFigures(useFormatters(), route);

  return (
    <dl className={clsx(styles.figures, isStale && styles.stale)}>
      {FIGURE_NAMES.map(name => (
        <div key={name}>
          <dt>{t(`route.${name}`)}</dt>
          <dd title={figures[name] ? undefined : t('route.unknownFigure')}>
            {figures[name]?.value ?? '–'} <small>{figures[name]?.unit}</small>
          </dd>
        </div>
      ))}
    </dl>
  );
}
