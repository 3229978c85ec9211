import { createPlaceCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useTranslation } from 'react-i18next';

import { CandidateCard } from './CandidateCard';
import { LoopCard } from './LoopCard';
import { MoveWaypointCard } from './MoveWaypointCard';
import { PlanMapButtons } from './PlanMapButtons';
import { PlannerActions } from './PlannerActions';
import { PlanSheet } from './PlanSheet';
import type { CandidateSelection } from './useCandidateSelection';
import type { PlannerMapState } from './usePlannerMap';
import type { PanelState } from './usePlannerPanel';

interface PlannerPanelProps {
  panelState: PanelState;
  map: PlannerMapState;
  selection: CandidateSelection;
  onPressWaypoint(index: number): void;
}

/** The sheet, or the card that replaces it. */
export function PlannerPanel({ panelState, map, selection, onPressWaypoint }: PlannerPanelProps) {
  const { t } = useTranslation();
  const { panel, openPanel, closePanel } = panelState;
  const cardProps = { onClose: closePanel, onHeightChange: map.setPanelHeight };

  switch (panel.kind) {
    case 'candidate':
      return (
        <CandidateCard
          candidate={panel.candidate}
          onSelectRole={role => selection.addAndShowPoint(panel.candidate.point, role)}
          {...cardProps}
        />
      );
    case 'move':
      return <MoveWaypointCard waypointIndex={panel.waypointIndex} {...cardProps} />;
    case 'loop':
      return (
        <LoopCard
          start={panel.start}
          suggestions={map.loopSuggestions}
          onSearchStart={() => selection.openSearch('start')}
          {...cardProps}
        />
      );
    case 'plan':
      return (
        <>
          {!panel.isExpanded && (
            <PlanMapButtons sheetHeight={map.insets.bottom} camera={map.camera} />
          )}
          <PlanSheet
            screenHeight={map.size.height}
            actions={<PlannerActions />}
            isExpanded={panel.isExpanded}
            onExpandedChange={isExpanded => openPanel({ kind: 'plan', isExpanded })}
            onHeightChange={map.setPanelHeight}
            onScrub={map.highlightDistance}
            onPressWaypoint={onPressWaypoint}
            onSearchWaypoint={selection.openSearch}
            onSuggestLoop={start => openPanel({ kind: 'loop', start })}
            onSelectSight={sight => selection.showCandidate(createPlaceCandidate(t, sight))}
          />
        </>
      );
  }
}
