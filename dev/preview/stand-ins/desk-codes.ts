import type { AxiosInstance } from 'axios';
import accounts from '../../accounts.json';

export interface FloorCodes {
  name: string;
  desks: { label: string; qrToken: string }[];
}

interface LocationSummary {
  name: string;
  floors: { id: string; name: string }[];
}

/** Signs in as the development administrator, since only admin routes return `qrToken`. */
export async function listDeskCodes(httpClient: AxiosInstance): Promise<FloorCodes[]> {
  const administrator = accounts.find(account => account.role === 'admin');
  const session = await httpClient.post<{ token: string }>('/auth/login', {
    email: administrator?.email,
    password: administrator?.password,
  });
  const config = { headers: { Authorization: `Bearer ${session.data.token}` } };
  const locations = await httpClient.get<LocationSummary[]>('/locations', config);

  return Promise.all(
    locations.data.flatMap(location =>
      location.floors.map(async floor => {
        const desks = await httpClient.get<FloorCodes['desks']>(
          `/admin/floors/${floor.id}/desks`,
          config,
        );
        return { name: `${location.name}, ${floor.name}`, desks: desks.data };
      }),
    ),
  );
}
