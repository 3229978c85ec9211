import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { Position } from '@spokeway/core/geometry/position';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import {
  type PlannerSearch as Search,
  usePlannerSearch,
} from '@spokeway/core/planner/usePlannerSearch';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import {
  type KeyboardEvent,
  type Ref,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowContent } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { SearchField } from '../components/common/SearchField';
import { SkeletonList } from '../components/common/Skeleton';
import { CandidateBadge } from './lazyPlanViews';
import styles from './PlannerSearch.module.css';

interface PlannerSearchProps {
  ref?: Ref<HTMLInputElement>;
  placeholder?: string;
  /** Results near this position come first. */
  getOrigin(): Position | undefined;
  onSelect(candidate: WaypointCandidate): void;
  onBlur?(): void;
}

/** A combobox: the arrow keys move through the results, and Enter selects one. */
export function PlannerSearch({
  ref,
  placeholder,
  getOrigin,
  onSelect,
  onBlur,
}: PlannerSearchProps) {
  const { t } = useTranslation();
  const listId = useId();
  const [query, setQuery] = useState<{ text: string; origin?: Position }>({ text: '' });
  const [activeIndex, setActiveIndex] = useState(0);
  const isSelectionPending = useRef(false);
  const search = usePlannerSearch(query.text, query.origin);
  const { candidates } = search;
  const activeCandidate = candidates[activeIndex];

  function changeText(text: string) {
    setQuery({ text, origin: getOrigin() });
    setActiveIndex(0);
    isSelectionPending.current = false;
  }

  function selectCandidate(candidate: WaypointCandidate) {
    changeText('');
    onSelect(candidate);
  }

  function handleKey(event: KeyboardEvent) {
    const offset = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (offset && candidates.length > 0) {
      event.preventDefault();
      const index = (activeIndex + offset + candidates.length) % candidates.length;
      setActiveIndex(index);
      document.getElementById(`${listId}-${index}`)?.scrollIntoView({ block: 'nearest' });
    } else if (event.key === 'Enter' && search.isStale) {
      isSelectionPending.current = true;
    } else if (event.key === 'Enter' && activeCandidate) {
      selectCandidate(activeCandidate);
    }
  }

  const completeSelection = useEffectEvent(() => {
    isSelectionPending.current = false;
    if (activeCandidate) {
      selectCandidate(activeCandidate);
    }
  });
  // Enter can precede the reply for the typed text.
  useEffect(() => {
    if (isSelectionPending.current && !search.isStale) {
      completeSelection();
    }
  }, [search.isStale]);

  return (
    <div className={styles.search}>
      <SearchField
        ref={ref}
        label={t('planner.search.placeholder')}
        placeholder={placeholder ?? t('planner.search.placeholder')}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={candidates.length > 0}
        aria-controls={listId}
        aria-activedescendant={activeCandidate && `${listId}-${activeIndex}`}
        value={query.text}
        onChange={changeText}
        onKeyDown={handleKey}
        onBlur={onBlur}
      />
      <div
        hidden={search.status === 'idle'}
        className={styles.results}
        // Keeps the focus in the input.
        onMouseDown={event => event.preventDefault()}
      >
        <div id={listId} role="listbox" aria-label={t('web.planner.searchResults')}>
          {candidates.map((candidate, index) => (
            <ListRow
              key={index}
              id={`${listId}-${index}`}
              role="option"
              tabIndex={-1}
              aria-selected={index === activeIndex}
              title={getPointName(t, candidate.point)}
              subtitle={candidate.detail}
              leading={<CandidateBadge candidate={candidate} />}
              onClick={() => selectCandidate(candidate)}
            />
          ))}
        </div>
        <SearchStatus {...search} />
      </div>
    </div>
  );
}

function SearchStatus({ status, error, retry }: Search) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={2} rowHeight={44} />;
    case 'noMatch':
      return (
        <div role="status" className={styles.noMatch}>
          <RowContent
            title={t('planner.search.noMatch')}
            subtitle={t('planner.search.noMatchHint')}
          />
        </div>
      );
    case 'failed':
      return (
        <Notice tone="error" action={{ label: t('common.retry'), onPress: retry }}>
          {getErrorText(t, error)}
        </Notice>
      );
    default:
      return null;
  }
}
