import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppearancePreference } from '../themes/theme';

/** Settings of this phone, which outlast a session. */
interface PreferencesState {
  appearance: AppearancePreference;
  areRemindersEnabled: boolean;
}

const initialState: PreferencesState = { appearance: 'system', areRemindersEnabled: true };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<AppearancePreference>) {
      state.appearance = action.payload;
    },
    remindersToggled(state, action: PayloadAction<boolean>) {
      state.areRemindersEnabled = action.payload;
    },
  },
});

export const { appearanceChanged, remindersToggled } = preferencesSlice.actions;
