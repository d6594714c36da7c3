import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Schema } from '../types/api';
import { toggleItem } from '../utils/toggle-item';
import { floorSelected, locationSelected, timeWindowSelected } from './booking-defaults-slice';
import { sessionEnded } from './session-slice';

interface NearbyColleague {
  name: string;
  deskId: string;
}

/** The booking being put together, which lasts until the app closes. */
interface BookingDraftState {
  dates: string[];
  deskIds: string[];
  amenities: Schema<'Amenity'>[];
  nearbyColleague?: NearbyColleague;
  /** The partly booked group that the next confirmation completes. */
  incompleteGroupId?: string;
}

const initialState: BookingDraftState = { dates: [], deskIds: [], amenities: [] };

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    datesSelected(state, action: PayloadAction<string[]>) {
      state.dates = action.payload;
      state.nearbyColleague = undefined;
      state.incompleteGroupId = undefined;
    },
    deskToggled(state, action: PayloadAction<string>) {
      state.deskIds = toggleItem(state.deskIds, action.payload);
    },
    desksCleared(state) {
      state.deskIds = [];
    },
    amenityToggled(state, action: PayloadAction<Schema<'Amenity'>>) {
      state.amenities = toggleItem(state.amenities, action.payload);
    },
    amenitiesCleared(state) {
      state.amenities = [];
    },
    nearbyDeskRequested(_, action: PayloadAction<{ date: string; colleague: NearbyColleague }>) {
      return {
        ...initialState,
        dates: [action.payload.date],
        nearbyColleague: action.payload.colleague,
      };
    },
    bookingSubmitted: ({ dates, amenities }) => ({ ...initialState, dates, amenities }),
    replacementDeskRequested(state, action: PayloadAction<{ groupId: string; dates: string[] }>) {
      state.dates = action.payload.dates;
      state.incompleteGroupId = action.payload.groupId;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(timeWindowSelected, state => {
        state.incompleteGroupId = undefined;
      })
      .addMatcher(isAnyOf(locationSelected, floorSelected), state => {
        state.deskIds = [];
        state.nearbyColleague = undefined;
      }),
});

export const {
  datesSelected,
  deskToggled,
  desksCleared,
  amenityToggled,
  amenitiesCleared,
  nearbyDeskRequested,
  bookingSubmitted,
  replacementDeskRequested,
} = bookingDraftSlice.actions;
