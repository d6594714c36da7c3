import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../../hooks/useAdminSettings';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import { getSettingsChanges, listSettingsWarnings } from './settings-changes';
import { settingsSchema } from './settings-schemas';

export type SettingsControl = Control<Schema<'AdminSettings'>>;

interface SettingsFormState {
  control: SettingsControl;
  hasChanges: boolean;
  isSaving: boolean;
  /** Valid changes whose warnings the administrator has yet to confirm. */
  unconfirmedChanges: Schema<'SettingsUpdate'> | null;
  submitForm(): void;
  saveChanges(changes: Schema<'SettingsUpdate'>): void;
  dismissWarnings(): void;
}

export function useSettingsForm(initialSettings: Schema<'AdminSettings'>): SettingsFormState {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [savedSettings, setSavedSettings] = useState(initialSettings);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<Schema<'SettingsUpdate'> | null>(
    null,
  );
  const { control, formState, handleSubmit, reset } = useForm<Schema<'AdminSettings'>>({
    defaultValues: initialSettings,
    mode: 'onChange',
    resolver: joiResolver(settingsSchema),
  });

  function saveChanges(changes: Schema<'SettingsUpdate'>): void {
    updateSettings.mutate(changes, {
      onSuccess: settings => {
        reset(settings);
        setSavedSettings(settings);
        setUnconfirmedChanges(null);
        showToast('success', t('adminOffice.settings.saved'));
      },
    });
  }

  function reviewChanges(editedSettings: Schema<'AdminSettings'>): void {
    const changes = getSettingsChanges(savedSettings, editedSettings);
    if (listSettingsWarnings(changes).length > 0) {
      setUnconfirmedChanges(changes);
      return;
    }
    saveChanges(changes);
  }

  return {
    control,
    hasChanges: formState.isDirty,
    isSaving: updateSettings.isPending,
    unconfirmedChanges,
    submitForm: handleSubmit(reviewChanges, () =>
      showToast('error', t('adminOffice.settings.invalid')),
    ),
    saveChanges,
    dismissWarnings: () => setUnconfirmedChanges(null),
  };
}
