import { usePlannerHandoff } from '@spokeway/core/planner/usePlannerHandoff';
import { useNavigate } from 'react-router';

import { PATHS } from '../app/paths';
import { useBanner } from './useBanner';

/** Hands a place or a tour to the Planner, and opens the Planner. */
export function useOpenInPlanner() {
  const navigate = useNavigate();
  return usePlannerHandoff(useBanner(), () => navigate(PATHS.planner));
}
