import type { Schema } from '../../types/api';
import type { DeskEdit } from '../../utils/desk-edits';
import { downloadFile } from '../http/download-file';
import { buildUrl, sendRequest } from '../http/send-request';

export function fetchAdminDesks(floorId: string): Promise<Schema<'AdminDesk'>[]> {
  return sendRequest('get', '/admin/floors/{floor_id}/desks', { path: { floor_id: floorId } });
}

/** Returns `edit` with the values that the server saved. */
export async function saveDeskEdit(floorId: string, edit: DeskEdit): Promise<DeskEdit> {
  switch (edit.type) {
    case 'add': {
      const desks = await sendRequest('post', '/admin/floors/{floor_id}/desks/batch-create', {
        path: { floor_id: floorId },
        body: { desks: edit.desks },
      });
      return { ...edit, desks };
    }
    case 'update': {
      const desk = await sendRequest('patch', '/admin/desks/{desk_id}', {
        path: { desk_id: edit.deskId },
        body: edit.changes,
      });
      return { ...edit, changes: desk };
    }
    case 'delete':
      await sendRequest('post', '/admin/floors/{floor_id}/desks/batch-delete', {
        path: { floor_id: floorId },
        body: { deskIds: edit.deskIds },
      });
      return edit;
  }
}

export async function replaceQrToken(deskId: string): Promise<DeskEdit> {
  const path = { desk_id: deskId };
  const desk = await sendRequest('post', '/admin/desks/{desk_id}/qr-token', { path });
  return { type: 'update', deskId, changes: desk };
}

export function fetchDeskBookingCount(deskId: string): Promise<Schema<'DeskBookingCount'>> {
  return sendRequest('get', '/admin/desks/{desk_id}/booking-count', { path: { desk_id: deskId } });
}

export function fetchUnprintableNames(floorId: string): Promise<string[]> {
  const path = { floor_id: floorId };
  return sendRequest('get', '/admin/floors/{floor_id}/qr-labels/unprintable-names', { path });
}

export function downloadFloorQrLabels(floorId: string): Promise<ArrayBuffer> {
  return downloadFile(buildUrl('/admin/floors/{floor_id}/qr-labels', { floor_id: floorId }));
}

export function downloadDeskQrLabel(deskId: string): Promise<ArrayBuffer> {
  return downloadFile(buildUrl('/admin/desks/{desk_id}/qr-label', { desk_id: deskId }));
}
