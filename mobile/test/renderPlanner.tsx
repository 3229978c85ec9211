import type { PlaceMarker } from '@spokeway/core/api/generated';
import type { Position } from '@spokeway/core/geometry/position';
import type { MapFeatureRef } from '@spokeway/core/map/mapViewProps';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPlannerServer } from '../../core/test/plannerStore';
import { createPosition } from '../../core/test/routeBuilders';
import { PlannerScreen } from '../src/screens/PlannerScreen';
import { renderWithProviders } from './renderWithProviders';

export const CASTLE: PlaceMarker = {
  id: 'place-1',
  name: 'Stone Keep',
  category: 'sight',
  subcategory: 'castle',
  rank: 90,
  ...createPosition(1000, -900),
};

export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderPlanner(server = createPlannerServer()) {
  server.handlers['GET /places/markers'] = () => ({ data: { items: [CASTLE], nextCursor: null } });
  const rendered = await renderWithProviders(<PlannerScreen />, { server });
  await advanceTime(200);
  return rendered;
}

export function getMap() {
  return screen.getByTestId('map', { includeHiddenElements: true });
}

export async function longPressMap(...positions: Position[]) {
  for (const position of positions) {
    fireEvent(getMap(), 'longPress', position);
  }
  await advanceTime();
  await advanceTime(200);
}

export async function pressMap(position: Position, feature: MapFeatureRef | null = null) {
  fireEvent.press(getMap(), position, feature);
  await advanceTime();
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' = 'button',
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
