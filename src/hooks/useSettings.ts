import { queryOptions } from '@tanstack/react-query';
import { saveForOffline } from '../services/query/offline-cache';
import { fetchSettings, type SyncedSettings } from '../services/settings/settings-api';
import { createRequiredContext } from '../utils/required-context';

export const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: fetchSettings,
  ...saveForOffline('settings'),
});

/** The navigator loads the settings before it shows any screen of an active user. */
export const [SettingsContext, useSettings] =
  createRequiredContext<SyncedSettings>('SettingsContext');
