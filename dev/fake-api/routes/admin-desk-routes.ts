import { match } from 'path-to-regexp';
import { AMENITIES } from '../../../src/constants/amenities';
import type { Schema } from '../../../src/types/api';
import { isActiveBooking } from '../fake-bookings';
import { defineRoute, refuseRequest, requireById, type FakeRoute } from '../fake-route';
import type { FakeDesk, FakeState } from '../fake-state';

// Hebrew, Arabic and Thai.
const UNPRINTABLE_PATTERN = /[\u05d0-\u064a\u0e01-\u0e30]/;

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

/** Removes the matching desks, or answers 409 if any has an active booking. */
export function removeDesks(state: FakeState, isMatch: (desk: FakeDesk) => boolean): void {
  const deskIds = new Set(state.desks.filter(isMatch).map(desk => desk.id));
  const count = state.bookings
    .filter(isActiveBooking)
    .filter(({ deskId }) => deskIds.has(deskId)).length;
  if (count > 0) {
    refuseRequest(409, 'hasActiveBookings', { count });
  }
  state.desks = state.desks.filter(desk => !deskIds.has(desk.id));
}

export function createAdminDeskRoutes(state: FakeState): FakeRoute[] {
  let tokenCount = 0;

  function generateQrToken(): string {
    tokenCount += 1;
    return `NEWCODE${String(tokenCount).padStart(9, '0')}`;
  }

  function requireUnusedLabel({ id, floorId, label }: FakeDesk): void {
    const otherDesks = state.desks.filter(desk => desk.floorId === floorId && desk.id !== id);
    if (otherDesks.some(desk => desk.label.toLowerCase() === label.toLowerCase())) {
      refuseRequest(409, 'deskLabelTaken');
    }
  }

  function buildDesk(floorId: string, fields: Schema<'DeskCreate'>): Schema<'AdminDesk'> {
    const qrToken = generateQrToken();
    return { id: qrToken, floorId, qrToken, enabled: true, amenities: [], ...fields };
  }

  return [
    defineRoute('get', '/admin/floors/{floor_id}/desks', ({ path }) =>
      state.desks.filter(desk => desk.floorId === path.floor_id).map(toAdminDesk),
    ),
    defineRoute('post', '/admin/floors/{floor_id}/desks/batch-create', ({ path, body }) => {
      const desks = body.desks.map(fields => buildDesk(String(path.floor_id), fields));
      desks.forEach(requireUnusedLabel);
      state.desks.push(...desks.filter(desk => !state.desks.some(({ id }) => id === desk.id)));
      return desks.map(desk => toAdminDesk(requireById(state.desks, desk.id)));
    }),
    defineRoute('post', '/admin/floors/{floor_id}/desks/batch-delete', ({ body }): undefined => {
      removeDesks(state, desk => body.deskIds.includes(desk.id));
    }),
    defineRoute('patch', '/admin/desks/{desk_id}', ({ path, body }) => {
      const desk = requireById(state.desks, path.desk_id);
      requireUnusedLabel({ ...desk, label: body.label ?? desk.label });
      if (body.enabled === false) {
        for (const booking of listCancellableBookings(state, desk.id)) {
          booking.status = 'cancelled';
          booking.cancellationReason = 'deskDisabled';
        }
      }
      return toAdminDesk(Object.assign(desk, body));
    }),
    defineRoute('get', '/admin/desks/{desk_id}/booking-count', ({ path }) => ({
      cancellableCount: listCancellableBookings(state, path.desk_id).length,
    })),
    defineRoute('post', '/admin/desks/{desk_id}/qr-token', ({ path }) =>
      toAdminDesk(
        Object.assign(requireById(state.desks, path.desk_id), { qrToken: generateQrToken() }),
      ),
    ),
    defineRoute('get', '/admin/floors/{floor_id}/qr-labels/unprintable-names', ({ path }) =>
      state.desks
        .filter(desk => desk.floorId === path.floor_id && UNPRINTABLE_PATTERN.test(desk.label))
        .map(desk => desk.label),
    ),
    { method: 'get', matchUrl: match('/admin/floors/:id/qr-labels'), handleRequest: buildBlankPdf },
    { method: 'get', matchUrl: match('/admin/desks/:id/qr-label'), handleRequest: buildBlankPdf },
  ];
}

function listCancellableBookings(state: FakeState, deskId?: string): Schema<'Booking'>[] {
  return state.bookings.filter(booking => booking.deskId === deskId && booking.status === 'booked');
}

function buildBlankPdf(): ArrayBuffer {
  return new TextEncoder().encode(BLANK_PDF).buffer;
}

function toAdminDesk(desk: FakeDesk): Schema<'AdminDesk'> {
  return { ...desk, amenities: AMENITIES.filter(amenity => desk.amenities.includes(amenity)) };
}
