import { useGetRegionQuery } from '../api/generated';
import { isInsideBox, type Position } from '../geometry/position';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { finishLocating, type FixResult, startLocating } from './riderPositionSlice';

export type PositionFailure = 'denied' | 'unavailable' | 'outsideArea';

export interface RiderPosition {
  /** Null unless the rider is known to be inside the planning area. */
  position: Position | null;
  failure: PositionFailure | null;
  isLocating: boolean;
  hasPermission: boolean;
  /** Requests a new fix, which may show the permission prompt. */
  locateRider(): Promise<FixResult>;
}

/** The rider's last known position, shared by all screens. */
export function useRiderPosition(getCurrentFix: () => Promise<FixResult>): RiderPosition {
  const dispatch = useAppDispatch();
  const state = useAppSelector(({ riderPosition }) => riderPosition);
  const boundingBox = useGetRegionQuery().data?.boundingBox;

  async function locateRider() {
    dispatch(startLocating());
    const result = await getCurrentFix();
    dispatch(finishLocating(result));
    return result;
  }

  if (state.position && boundingBox && !isInsideBox(state.position, boundingBox)) {
    return { ...state, position: null, failure: 'outsideArea', locateRider };
  }
  return { ...state, locateRider };
}
