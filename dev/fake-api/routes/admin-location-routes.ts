import type { Schema } from '../../../src/types/api';
import sampleFloor from '../../floor-plans/london-floor-2.json';
import { defineRoute, requireById, type FakeRoute } from '../fake-route';
import type { FakeState } from '../fake-state';
import { createAdminDeskRoutes, removeDesks } from './admin-desk-routes';

type Floor = Schema<'Floor'>;

const NO_PLAN = { planImageUrl: null, planThumbnailUrl: null, planWidth: null, planHeight: null };
// The fake stores no files, so every upload results in this sample plan.
const UPLOADED_PLAN = {
  planImageUrl: `/assets/dev/floor-plans/${sampleFloor.image}`,
  planThumbnailUrl: `/assets/dev/floor-plans/${sampleFloor.image}`,
  planWidth: sampleFloor.width,
  planHeight: sampleFloor.height,
};

export function createAdminLocationRoutes(state: FakeState): FakeRoute[] {
  return [
    ...createLocationRoutes(state),
    ...createFloorRoutes(state),
    ...createAdminDeskRoutes(state),
  ];
}

function createLocationRoutes(state: FakeState): FakeRoute[] {
  function addDeskCounts(location: Schema<'Location'>): Schema<'AdminLocation'> {
    const floors = location.floors.map(floor => {
      const desks = state.desks.filter(desk => desk.floorId === floor.id);
      const disabledDeskCount = desks.filter(desk => !desk.enabled).length;
      return { ...floor, deskCount: desks.length, disabledDeskCount };
    });
    return { ...location, floors };
  }

  return [
    defineRoute('get', '/admin/locations', () => state.locations.map(addDeskCounts)),
    defineRoute('post', '/admin/locations', ({ body }) => {
      const id = body.id ?? `location-${state.locations.length}`;
      const location = { ...body, id, active: true, floors: [], closures: [] };
      state.locations = [...state.locations.filter(other => other.id !== id), location];
      return location;
    }),
    defineRoute('patch', '/admin/locations/{location_id}', ({ path, body }) =>
      addDeskCounts(Object.assign(requireById(state.locations, path.location_id), body)),
    ),
    defineRoute('delete', '/admin/locations/{location_id}', ({ path }): undefined => {
      const location = requireById(state.locations, path.location_id);
      removeDesks(state, desk => location.floors.some(floor => floor.id === desk.floorId));
      state.locations = state.locations.filter(other => other !== location);
    }),
  ];
}

function createFloorRoutes(state: FakeState): FakeRoute[] {
  function requireFloor(floorId: string | undefined): Floor {
    const floors = state.locations.flatMap(location => location.floors);
    return requireById(floors, floorId);
  }

  /** Takes `floor` out of its location and returns the floors that remain. */
  function removeFloor(floor: Floor): Floor[] {
    const location = requireById(state.locations, floor.locationId);
    location.floors = location.floors.filter(other => other.id !== floor.id);
    return location.floors;
  }

  return [
    defineRoute('post', '/admin/locations/{location_id}/floors', ({ path, body }) => {
      const location = requireById(state.locations, path.location_id);
      const order = location.floors.length;
      const id = body.id ?? `${location.id}-${order}`;
      const floor = { ...body, ...NO_PLAN, id, locationId: location.id, order };
      location.floors = [...removeFloor(floor), floor];
      return floor;
    }),
    defineRoute('patch', '/admin/floors/{floor_id}', ({ path, body }) => {
      const floor = requireFloor(path.floor_id);
      if (typeof body.order === 'number') {
        removeFloor(floor).splice(body.order, 0, floor);
      }
      return Object.assign(floor, body);
    }),
    defineRoute('delete', '/admin/floors/{floor_id}', ({ path }): undefined => {
      const floor = requireFloor(path.floor_id);
      removeDesks(state, desk => desk.floorId === floor.id);
      removeFloor(floor);
    }),
    defineRoute('put', '/admin/floors/{floor_id}/plan', ({ path }) =>
      Object.assign(requireFloor(path.floor_id), UPLOADED_PLAN),
    ),
  ];
}
