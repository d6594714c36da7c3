import { createSlice } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

const initialState: SessionState = { status: 'restoring' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
    },
    sessionEnded(state) {
      state.status = 'signedOut';
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
