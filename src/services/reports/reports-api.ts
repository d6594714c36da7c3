import type { SharedFile } from '../../platform/platform';
import type { Schema } from '../../types/api';
import { downloadFile } from '../http/download-file';
import type { Operation, QueryParameters } from '../http/operation-types';
import { buildUrl, sendRequest } from '../http/send-request';

export type ReportQuery = QueryParameters<Operation<'get', '/admin/reports/occupancy'>>;

export function fetchOccupancyReport(query: ReportQuery): Promise<Schema<'OccupancyReport'>> {
  return sendRequest('get', '/admin/reports/occupancy', { query });
}

export async function downloadBookingsCsv(query: ReportQuery): Promise<SharedFile> {
  return {
    fileName: `pindesk-bookings-${query.startDate}-to-${query.endDate}.csv`,
    mimeType: 'text/csv',
    content: await downloadFile(buildUrl('/admin/reports/bookings'), query),
  };
}
