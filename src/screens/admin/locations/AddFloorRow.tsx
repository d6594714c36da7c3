import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { useCreateFloor } from '../../../hooks/useAdminLocations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../platform/platform-context';
import { sizes } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { FloorFormSheet } from './FloorFormSheet';

interface AddFloorRowProps {
  location: Schema<'AdminLocation'>;
  onAdded(floorId: string): void;
}

export function AddFloorRow({ location, onAdded }: AddFloorRowProps): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const isOnline = useIsOnline();
  const createFloor = useCreateFloor(location.id);
  // One id per opening of the form, so that saving again after a lost response adds no duplicate.
  const [newFloorId, setNewFloorId] = useState<string>();
  const closeForm = (): void => setNewFloorId(undefined);

  function handleCreated(floor: Schema<'Floor'>): void {
    closeForm();
    onAdded(floor.id);
  }

  return (
    <>
      <Button
        variant="link"
        size="small"
        icon={Plus}
        label={t('adminLocations.floor.add')}
        accessibilityLabel={t('adminLocations.floor.addTo', { name: location.name })}
        isDisabled={!isOnline}
        onPress={() => setNewFloorId(platform.createUuid())}
        style={styles.button}
      />
      <FloorFormSheet
        isOpen={newFloorId !== undefined}
        title={t('adminLocations.floor.newTitle')}
        subtitle={location.name}
        isSaving={createFloor.isPending}
        onSubmit={values =>
          createFloor.mutate({ ...values, id: newFloorId }, { onSuccess: handleCreated })
        }
        onClose={closeForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', minHeight: sizes.row },
});
