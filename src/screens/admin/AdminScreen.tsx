import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAdminLocations, useCreateLocation } from '../../hooks/useAdminLocations';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { usePlatform } from '../../platform/platform-context';
import { AdminMenu } from './AdminMenu';
import { FirstLocationPrompt } from './locations/FirstLocationPrompt';
import { LocationFormSheet } from './locations/LocationFormSheet';
import { LocationsSection } from './locations/LocationsSection';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const locationsQuery = useAdminLocations();
  const createLocation = useCreateLocation();
  // One id per opening of the form, so that saving again after a lost response adds no duplicate.
  const [newLocationId, setNewLocationId] = useState<string>();
  useRefetchOnFocus(locationsQuery.refetch);

  const isEmpty = locationsQuery.data?.length === 0;
  const openForm = (): void => setNewLocationId(platform.createUuid());
  const closeForm = (): void => setNewLocationId(undefined);

  return (
    <Screen>
      <ScreenTitle title={t('tabs.admin')} />
      <ScrollContent>
        {isEmpty && <FirstLocationPrompt onAdd={openForm} />}
        <AdminMenu />
        {!isEmpty && <LocationsSection query={locationsQuery} onAdd={openForm} />}
      </ScrollContent>
      <LocationFormSheet
        isOpen={newLocationId !== undefined}
        title={t('adminLocations.location.newTitle')}
        isSaving={createLocation.isPending}
        onSubmit={values =>
          createLocation.mutate({ ...values, id: newLocationId }, { onSuccess: closeForm })
        }
        onClose={closeForm}
      />
    </Screen>
  );
}
