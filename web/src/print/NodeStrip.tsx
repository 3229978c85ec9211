import { mdiBike, mdiFlagCheckered } from '@mdi/js';
import type { Route } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { NodeBadge } from '../components/route/NodeBadge';
import styles from './NodeStrip.module.css';
import { getNodeStrips, type StripRow } from './nodeStrips';

/** Strips as wide as a top tube, to cut out. */
export function NodeStrip({ route }: { route: Route }) {
  const { t } = useTranslation();
  const strips = getNodeStrips(route);

  if (strips.length === 0) {
    return <Text isMuted>{t('web.print.noNodes')}</Text>;
  }
  return (
    <section>
      <div className={styles.heading}>
        <h2>{t('route.followNumbers')}</h2>
        <Text size="caption" isMuted>
          {t('web.print.stripHint')}
        </Text>
      </div>
      {strips.map((rows, stripIndex) => (
        <ol key={stripIndex} aria-label={t('web.print.strip')} className={styles.strip}>
          {strips.length > 1 && (
            <li className={styles.number}>{`${stripIndex + 1} / ${strips.length}`}</li>
          )}
          {rows.map((row, index) => (
            <Row key={index} {...row} />
          ))}
        </ol>
      ))}
    </section>
  );
}

function Row({ label, legDistanceM, distM }: StripRow) {
  const { t } = useTranslation();
  const { formatDistance, formatDecimal } = useFormatters();

  return (
    <li className={styles.row}>
      {typeof label === 'number' ? (
        <NodeBadge number={label} size="36px" />
      ) : (
        <span className={styles.end}>
          <Icon path={label === 'start' ? mdiBike : mdiFlagCheckered} size={22} />
        </span>
      )}
      <span className={styles.distances}>
        <strong>
          {legDistanceM === null ? t('planner.role.start') : formatDistance(legDistanceM)}
        </strong>
        {legDistanceM !== null && <small>km {formatDecimal(distM / 1000)}</small>}
      </span>
    </li>
  );
}
