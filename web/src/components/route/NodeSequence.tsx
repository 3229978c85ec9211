import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  getNodeSequence,
  type SequenceNode,
  truncateSequence,
} from '@spokeway/core/route/nodeSequence';
import { useTranslation } from 'react-i18next';

import { Text } from '../common/Text';
import { NodeBadge } from './NodeBadge';
import styles from './NodeSequence.module.css';

interface NodeSequenceProps {
  nodes: SequenceNode[];
  hasLegDistances?: boolean;
  /** A longer sequence ends in "+N". */
  slotCount?: number;
  /** The length of the whole sequence, when `nodes` is only its beginning. */
  totalCount?: number;
}

export function NodeSequence(props: NodeSequenceProps) {
  const { nodes, hasLegDistances, slotCount = Infinity, totalCount } = props;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const items = getNodeSequence(nodes);
  const { visibleItems, hiddenCount } = truncateSequence(items, slotCount, totalCount);
  const label = t('route.nodeSequence', { numbers: items.map(item => item.number).join(', ') });

  if (items.length === 0) {
    return null;
  }
  return (
    <div role="img" aria-label={label} className={styles.sequence}>
      {visibleItems.map(({ number }, index) => {
        const next = items[index + 1];
        const legDistanceM = hasLegDistances ? next?.legDistanceM : null;
        return (
          <span key={index} className={styles.item}>
            <NodeBadge number={number} />
            {next && (
              <span className={styles.leg}>
                {typeof legDistanceM === 'number' && <span>{formatDistance(legDistanceM)}</span>}
              </span>
            )}
          </span>
        );
      })}
      {hiddenCount > 0 && (
        <Text as="span" size="label" isStrong isMuted>
          &nbsp;+{hiddenCount}
        </Text>
      )}
    </div>
  );
}
