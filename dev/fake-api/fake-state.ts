import type { Schema } from '../../src/types/api';
import accounts from '../accounts.json';
import leedsFloor1 from '../floor-plans/leeds-floor-1.json';
import londonFloor2 from '../floor-plans/london-floor-2.json';
import londonFloor3 from '../floor-plans/london-floor-3.json';
import manchesterFloor1 from '../floor-plans/manchester-floor-1.json';

const SAMPLE_FLOORS = [londonFloor2, londonFloor3, manchesterFloor1, leedsFloor1];
const QR_TOKEN_LENGTH = 16;

type SampleFloor = (typeof SAMPLE_FLOORS)[number];

export interface FakeUser extends Schema<'User'> {
  password: string;
}

export interface FakeDesk {
  id: string;
  floorId: string;
  label: string;
  x: number;
  y: number;
  amenities: string[];
  enabled: boolean;
  qrToken: string;
}

/** The records that several route modules share. A module keeps its other state to itself. */
export interface FakeState {
  settings: Omit<Schema<'Settings'>, 'serverTime'>;
  users: FakeUser[];
  locations: Schema<'Location'>[];
  desks: FakeDesk[];
  bookings: Schema<'Booking'>[];
}

export function createFakeState(): FakeState {
  return {
    settings: {
      openTime: '08:00',
      closeTime: '18:00',
      bookableWeekdays: [1, 2, 3, 4, 5],
      horizonDays: 14,
      maxDesksPerBooking: 5,
      minBookingMinutes: 30,
      checkInBeforeMin: 15,
      checkInAfterMin: 30,
      timezone: 'Europe/London',
    },
    users: accounts.map(buildUser),
    locations: [londonFloor2, manchesterFloor1, leedsFloor1].map(buildLocation),
    desks: SAMPLE_FLOORS.flatMap(buildDesks),
    bookings: [],
  };
}

function buildUser(account: (typeof accounts)[number]): FakeUser {
  return {
    ...account,
    id: account.email.replace(/\..*/, ''),
    role: account.role === 'admin' ? 'admin' : 'employee',
    status: 'active',
    emailVerified: true,
    mobileVerified: true,
    visibleToColleagues: true,
    createdAt: '2026-01-05T09:00:00Z',
  };
}

function buildLocation({ location, city }: SampleFloor): Schema<'Location'> {
  const id = city.toLowerCase();
  const floors = SAMPLE_FLOORS.filter(sample => sample.city === city).map((sample, order) => {
    // Metro serves the project's images under /assets.
    const planImageUrl = `/assets/dev/floor-plans/${sample.image}`;
    return {
      id: getFloorId(sample),
      locationId: id,
      name: sample.floor,
      order,
      planImageUrl,
      planThumbnailUrl: planImageUrl,
      planWidth: sample.width,
      planHeight: sample.height,
    };
  });
  return { id, name: location, city, active: true, floors, closures: [] };
}

function buildDesks(sample: SampleFloor, floorIndex: number): FakeDesk[] {
  const floorId = getFloorId(sample);
  return sample.desks.map(desk => ({
    ...desk,
    id: `${floorId}-${desk.label}`,
    floorId,
    enabled: true,
    qrToken: `${desk.label.replace('-', '')}F${floorIndex}`.padEnd(QR_TOKEN_LENGTH, 'X'),
  }));
}

function getFloorId(sample: SampleFloor): string {
  return sample.image.replace('.png', '');
}
