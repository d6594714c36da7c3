import { createFakeApi } from '../dev/fake-api/fake-api';
import londonFloor2 from '../dev/floor-plans/london-floor-2.json';
import { advanceTime, pressButton, pressControl } from './interactions';
import { layOutPlan, tapPlan } from './plan-interactions';

const SHEET_CLOSING_MS = 300;

/** A fake API whose floors have only desks, which keeps renders fast. */
export function createSmallOfficeApi() {
  const api = createFakeApi();
  api.state.desks = api.state.desks.filter(desk => /^A-0[1-3]$/.test(desk.label));
  return api;
}

export async function tapDesk(label: string) {
  await layOutPlan();
  await tapPlan(londonFloor2.desks.find(desk => desk.label === label)!);
}

export function toggleDay(name: string) {
  return pressControl('checkbox', name);
}

export async function selectHours(start: string, end: string) {
  await pressButton(/^Time:/);
  await pressControl('radio', `From ${start}`);
  await pressControl('radio', `Until ${end}`);
  await pressButton(/^Use /);
  await advanceTime(SHEET_CLOSING_MS);
}

export async function confirmSelection() {
  await pressButton('Book');
  await pressButton('Confirm');
}
