import { screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '../dev/fake-api/fake-api';
import { FloorPlan } from '../src/components/floor-plan/FloorPlan';
import type { PlanPin } from '../src/components/floor-plan/floor-plan-types';
import { layOutPlan } from './plan-interactions';
import { renderApp } from './render-app';

export const EDITOR_ROUTE = { name: 'FloorEditor', params: { floorId: 'london-floor-2' } };
export const FIRST_DESK_POINT = { x: 0.122, y: 0.0909 };
export const EMPTY_POINT = { x: 0.25, y: 0.75 };

/** A fake API whose only desks are, on Floor 2. */
export function createEditorApi() {
  const api = createFakeApi();
  api.state.desks = api.state.desks.slice(0, 6);
  return api;
}

export async function renderFloorEditor(api = createEditorApi()) {
  const app = await renderApp({ api, userId: 'ada', route: EDITOR_ROUTE });
  await layOutPlan();
  return app;
}

export function findSavedDesk(api: FakeApi, label: string) {
  return api.state.desks.find(desk => desk.label === label);
}

/** Pins are drawn as one path, so this reads them from the editor's plan. */
export function findPin(label: string): PlanPin | undefined {
  const plan = screen.UNSAFE_getAllByType(FloorPlan).at(-1);
  return plan?.props.pins.find((pin: PlanPin) => pin.label === label);
}
