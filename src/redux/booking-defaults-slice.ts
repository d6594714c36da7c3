import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeRange } from '../utils/time-ranges';
import { sessionEnded } from './session-slice';

type DeskViewMode = 'plan' | 'list';

/** What the Book tab remembers between launches. */
interface BookingDefaultsState {
  locationId?: string;
  floorIdsByLocation: Partial<Record<string, string>>;
  timeWindow?: TimeRange;
  viewMode: DeskViewMode;
}

const initialState: BookingDefaultsState = { floorIdsByLocation: {}, viewMode: 'plan' };

export const bookingDefaultsSlice = createSlice({
  name: 'bookingDefaults',
  initialState,
  reducers: {
    locationSelected(state, action: PayloadAction<string>) {
      state.locationId = action.payload;
    },
    floorSelected(state, action: PayloadAction<{ locationId: string; floorId: string }>) {
      state.floorIdsByLocation[action.payload.locationId] = action.payload.floorId;
    },
    timeWindowSelected(state, action: PayloadAction<TimeRange>) {
      state.timeWindow = action.payload;
    },
    viewModeSelected(state, action: PayloadAction<DeskViewMode>) {
      state.viewMode = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { locationSelected, floorSelected, timeWindowSelected, viewModeSelected } =
  bookingDefaultsSlice.actions;
