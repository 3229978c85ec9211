import { SPACING } from '@spokeway/core/design/dimensions';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';
import { CandidateBadge } from './CandidateBadge';

const SKELETON_WIDTHS = ['70%', '55%', '80%', '45%'] as const;

interface SearchResultsProps {
  candidates: WaypointCandidate[];
  onSelect(candidate: WaypointCandidate): void;
}

/** Memoized, so that it renders for a new reply and not for each keystroke. */
export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
  const { candidates, onSelect } = props;
  const { t } = useTranslation();
  return candidates.map((candidate, index) => (
    <ListRow
      key={index}
      title={getPointName(t, candidate.point)}
      subtitle={candidate.detail}
      leading={<CandidateBadge candidate={candidate} />}
      trailing={null}
      onPress={() => onSelect(candidate)}
    />
  ));
});

export function ResultSkeletons() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={36} height={36} />
          <Skeleton width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    height: 56,
    paddingHorizontal: SPACING.lg,
  },
});
