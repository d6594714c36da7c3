import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { PERSIST, REHYDRATE, persistReducer } from 'redux-persist';
import type { KeyValueStore } from '../platform/platform';
import { bookingDefaultsSlice } from './booking-defaults-slice';
import { bookingDraftSlice } from './booking-draft-slice';
import { preferencesSlice } from './preferences-slice';
import { sessionSlice } from './session-slice';

const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  bookingDefaultsSlice,
  bookingDraftSlice,
);
const PERSISTED_SLICES = [preferencesSlice.name, bookingDefaultsSlice.name];

export type ClientState = ReturnType<typeof rootReducer>;
export type ClientStore = Store<ClientState>;

export function createClientStore(storage: KeyValueStore): ClientStore {
  const store = configureStore({
    reducer: persistReducer(
      { key: 'client', storage, whitelist: PERSISTED_SLICES, timeout: 0 },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
  });
  return store;
}

export const useClientState = useSelector.withTypes<ClientState>();
