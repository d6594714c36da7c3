import type { Schema } from '../../types/api';
import type { DateRange } from '../../utils/date-ranges';
import { sendRequest } from '../http/send-request';

export function fetchClosureImpact(
  locationId: string,
  period: DateRange,
): Promise<Schema<'ClosureImpact'>> {
  return sendRequest('get', '/admin/locations/{location_id}/closures/impact', {
    path: { location_id: locationId },
    query: period,
  });
}

export function createClosure(
  locationId: string,
  closure: Schema<'ClosureRequest'>,
): Promise<Schema<'ClosureImpact'>> {
  return sendRequest('post', '/admin/locations/{location_id}/closures', {
    path: { location_id: locationId },
    body: closure,
  });
}

export function deleteClosure(
  locationId: string,
  { startDate, endDate }: DateRange,
): Promise<void> {
  return sendRequest('delete', '/admin/locations/{location_id}/closures', {
    path: { location_id: locationId },
    query: { startDate, endDate },
  });
}
