import type { PickedFile } from '../../platform/platform';
import type { Schema } from '../../types/api';
import { FILE_TRANSFER_TIMEOUT_MS, httpClient } from '../http/http-client';
import { buildUrl, sendRequest } from '../http/send-request';

export function fetchAdminLocations(): Promise<Schema<'AdminLocation'>[]> {
  return sendRequest('get', '/admin/locations');
}

export function createLocation(body: Schema<'LocationCreate'>): Promise<Schema<'AdminLocation'>> {
  return sendRequest('post', '/admin/locations', { body });
}

export function updateLocation(
  locationId: string,
  body: Schema<'LocationUpdate'>,
): Promise<Schema<'AdminLocation'>> {
  const path = { location_id: locationId };
  return sendRequest('patch', '/admin/locations/{location_id}', { path, body });
}

export function deleteLocation(locationId: string): Promise<void> {
  const path = { location_id: locationId };
  return sendRequest('delete', '/admin/locations/{location_id}', { path });
}

export function createFloor(
  locationId: string,
  body: Schema<'FloorCreate'>,
): Promise<Schema<'Floor'>> {
  const path = { location_id: locationId };
  return sendRequest('post', '/admin/locations/{location_id}/floors', { path, body });
}

export function updateFloor(
  floorId: string,
  body: Schema<'FloorUpdate'>,
): Promise<Schema<'Floor'>> {
  return sendRequest('patch', '/admin/floors/{floor_id}', { path: { floor_id: floorId }, body });
}

export function deleteFloor(floorId: string): Promise<void> {
  return sendRequest('delete', '/admin/floors/{floor_id}', { path: { floor_id: floorId } });
}

export async function uploadPlan(
  floorId: string,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<Schema<'Floor'>> {
  const formData = new FormData();
  file.appendTo(formData, 'file');
  const url = buildUrl('/admin/floors/{floor_id}/plan', { floor_id: floorId });
  const response = await httpClient.putForm<Schema<'Floor'>>(url, formData, {
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
