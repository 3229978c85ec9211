export { ElevationChart } from '../components/route/ElevationChart';
export { LoopPanel } from './LoopPanel';
export { PlanActions } from './PlanActions';
export { PlannerPopup } from './PlannerPopup';
export { PlanTools } from './PlanTools';
export { CandidateBadge } from './PointBadges';
export { RouteSummary } from './RouteSummary';
export { WaypointList } from './WaypointList';
