import { getNextRole, type WaypointRole } from '@spokeway/core/planner/plan';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { CandidateBadge } from './CandidateBadge';
import { MapCard, type MapCardFrameProps } from './MapCard';
import { WaypointRoleButtons } from './WaypointRoleButtons';

interface CandidateCardProps extends MapCardFrameProps {
  candidate: WaypointCandidate;
  onSelectRole(role: WaypointRole): void;
}

/** The card of a pressed node or place, or of a search result. */
export function CandidateCard({ candidate, onSelectRole, ...frameProps }: CandidateCardProps) {
  const { t } = useTranslation();
  const nextRole = getNextRole(useAppSelector(selectPlan));

  return (
    <MapCard
      title={getPointName(t, candidate.point)}
      subtitle={candidate.detail}
      leading={<CandidateBadge candidate={candidate} />}
      {...frameProps}
    >
      <WaypointRoleButtons suggestedRole={nextRole} onSelect={onSelectRole} />
    </MapCard>
  );
}
