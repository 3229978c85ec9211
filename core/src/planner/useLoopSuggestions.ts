import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { type Route, useSuggestLoopsQuery } from '../api/generated';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { MapContent } from '../map/mapViewProps';
import { getRouteMapContent } from '../route/routeMapContent';
import { useAppDispatch } from '../store/hooks';
import { type PlanPoint, toRequestedWaypoint } from './plan';
import { adoptLoop } from './planEdits';

const LOOP_DISTANCES_M = [10, 15, 20, 25, 30, 40, 50, 60, 80, 100].map(km => km * 1000);
const DEFAULT_DISTANCE_INDEX = 4;
const DISTANCE_DEBOUNCE_MS = 300;
const NO_LOOPS: Route[] = [];

export type LoopSuggestions = ReturnType<typeof useLoopSuggestions>;

/** Loops from `start` at a length that the rider steps through. Null asks for nothing. */
export function useLoopSuggestions(start: PlanPoint | null) {
  const dispatch = useAppDispatch();
  const [distanceIndex, setDistanceIndex] = useState(DEFAULT_DISTANCE_INDEX);
  const distanceM = LOOP_DISTANCES_M[distanceIndex]!;
  const requestedM = useDebouncedValue(distanceM, DISTANCE_DEBOUNCE_MS);
  const { currentData, error, isFetching, refetch } = useSuggestLoopsQuery(
    start ? { start: toRequestedWaypoint(start), distanceM: requestedM } : skipToken,
  );
  const isLoading = start !== null && (isFetching || requestedM !== distanceM);
  const loops = (start && !isLoading && currentData?.items) || NO_LOOPS;
  const [choice, setChoice] = useState<Route>();
  const selectedLoop = loops.find(loop => loop === choice) ?? loops[0];

  const createStep = (index: number) =>
    index in LOOP_DISTANCES_M ? () => setDistanceIndex(index) : undefined;

  return {
    distanceM,
    /** Undefined at the end of the range. */
    shorten: createStep(distanceIndex - 1),
    lengthen: createStep(distanceIndex + 1),
    isLoading,
    error: isLoading ? undefined : error,
    retry: () => void refetch(),
    loops,
    selectedLoop,
    selectLoop: setChoice,
    adoptSelectedLoop: () => {
      if (start && selectedLoop && currentData) {
        dispatch(adoptLoop(selectedLoop, start, currentData));
      }
    },
    content: useMemo(
      () => getLoopContent(start, loops, selectedLoop),
      [start, loops, selectedLoop],
    ),
  };
}

function getLoopContent(start: PlanPoint | null, loops: Route[], selected?: Route): MapContent {
  return {
    ...(selected && getRouteMapContent(selected)),
    alternativeLines: loops
      .filter(loop => loop !== selected)
      .map(loop => loop.geometry.coordinates),
    waypoints: start ? [{ ...start, role: 'start' }] : [],
  };
}
