import type { ReportQuery } from '../../src/services/reports/reports-api';
import type { Schema } from '../../src/types/api';
import { addDays, getIsoWeekday } from '../../src/utils/calendar-dates';
import type { FakeState } from './fake-state';

const RANKED_DESK_COUNT = 5;
const BOOKED_RATE = 0.64;
const OCCUPIED_RATE = 0.57;
const NO_SHOW_RATE = 0.11;
const WEEKDAY_RATES = [0.46, 0.78, 0.74, 0.66, 0.21];
const DESK_RATES = [0.95, 0.7, 0.55, 0.1, 0.8, 0.35, 0.55];

function listOpenDates(state: FakeState, { startDate, endDate }: ReportQuery): string[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates.filter(date => state.settings.bookableWeekdays.includes(getIsoWeekday(date)));
}

function listDeskOccupancy(
  state: FakeState,
  { locationId, floorId }: ReportQuery,
  availableDayCount: number,
): Schema<'DeskOccupancy'>[] {
  const floors = state.locations
    .filter(location => !locationId || location.id === locationId)
    .flatMap(location => location.floors.map(floor => ({ ...floor, locationName: location.name })))
    .filter(floor => !floorId || floor.id === floorId);
  return floors.flatMap(floor =>
    state.desks
      .filter(desk => desk.floorId === floor.id)
      .map(({ id, label, x, y }, index) => {
        const occupiedRate = DESK_RATES[index % DESK_RATES.length] ?? 0;
        return {
          id,
          label,
          x,
          y,
          floorId: floor.id,
          floorName: floor.name,
          locationName: floor.locationName,
          availableDayCount,
          occupiedDayCount: Math.round(availableDayCount * occupiedRate),
          occupiedRate,
        };
      }),
  );
}

/** Applies fixed rates to the desks and dates that `query` covers. */
export function buildFakeReport(state: FakeState, query: ReportQuery): Schema<'OccupancyReport'> {
  const dates = listOpenDates(state, query);
  const desks = listDeskOccupancy(state, query, dates.length);
  const availableDeskDays = desks.length * dates.length;
  const bookedDeskDays = Math.round(availableDeskDays * BOOKED_RATE);
  const occupiedDeskDays = Math.round(availableDeskDays * OCCUPIED_RATE);
  const rankedDesks = [...desks].sort((first, second) => second.occupiedRate - first.occupiedRate);
  return {
    deskCount: desks.length,
    openDayCount: dates.length,
    availableDeskDays,
    bookedDeskDays,
    occupiedDeskDays,
    checkInCount: occupiedDeskDays,
    noShowCount: bookedDeskDays - occupiedDeskDays,
    bookedRate: BOOKED_RATE,
    occupiedRate: OCCUPIED_RATE,
    noShowRate: NO_SHOW_RATE,
    weekdays: [...new Set(dates.map(getIsoWeekday))]
      .sort()
      .map(weekday => ({ weekday, occupiedRate: WEEKDAY_RATES[weekday - 1] ?? 0 })),
    mostUsedDesks: rankedDesks.slice(0, RANKED_DESK_COUNT),
    leastUsedDesks: rankedDesks.slice(-RANKED_DESK_COUNT).reverse(),
    floorDesks: query.floorId ? desks : [],
  };
}
