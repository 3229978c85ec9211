import { SPACING } from '@spokeway/core/design/dimensions';
import type { Position } from '@spokeway/core/geometry/position';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import { usePlannerSearch } from '@spokeway/core/planner/usePlannerSearch';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useIsLargeText } from '../../theme/largeText';
import { useTheme } from '../../theme/theme';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { IconBadge } from './CandidateBadge';
import { ResultSkeletons, SearchResults } from './SearchResults';
import { useCurrentLocation } from './useCurrentLocation';

interface PlannerSearchProps {
  /** What the rider is choosing, such as "Add stopover". */
  title: string;
  /** Among equal matches, the nearest to this position comes first. */
  origin: Position | undefined;
  onSelect(candidate: WaypointCandidate): void;
  onClose(): void;
}

/** Covers the Planner. The text is local state, so typing does not render the map. */
export function PlannerSearch({ title, origin, onSelect, onClose }: PlannerSearchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const [text, setText] = useState('');
  const { status, candidates, error, retry } = usePlannerSearch(text, origin);
  useBackButton(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { paddingTop }]}>
        <IconButton icon="arrow-left" label={t('planner.search.close')} onPress={onClose} />
        <SearchField
          autoFocus
          aria-label={t('planner.search.placeholder')}
          placeholder={t(`planner.search.${isLargeText ? 'shortPlaceholder' : 'placeholder'}`)}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {status === 'idle' && <MyLocationRow onSelect={onSelect} />}
        {status === 'idle' && (
          <EmptyState icon="map-search-outline" title={title} message={t('planner.search.hint')} />
        )}
        {status === 'loading' && <ResultSkeletons />}
        {status === 'failed' && <ErrorState error={error} onRetry={retry} />}
        {status === 'noMatch' && (
          <EmptyState
            icon="magnify-close"
            title={t('planner.search.noMatch')}
            message={t('planner.search.noMatchHint')}
          />
        )}
        <SearchResults candidates={candidates} onSelect={onSelect} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function MyLocationRow({ onSelect }: Pick<PlannerSearchProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { findLocation, isLocating } = useCurrentLocation();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function selectLocation() {
    const position = await findLocation();
    // A fix can take seconds, by which time the rider may have chosen something else.
    if (position && isMounted.current) {
      const point = createMapPoint(position);
      onSelect({ point, detail: t('planner.myLocation'), subcategory: null });
    }
  }

  return (
    <ListRow
      title={t('planner.myLocation')}
      leading={<IconBadge icon="crosshairs-gps" />}
      trailing={isLocating ? <ActivityIndicator color={colors.accent} /> : null}
      onPress={selectLocation}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  field: { flex: 1 },
  results: { flexGrow: 1 },
});
