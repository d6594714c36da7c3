import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCreateFloor } from '../../../hooks/useAdminLocations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { FloorForm } from './FloorForm';

interface AddFloorRowProps {
  location: Schema<'AdminLocation'>;
  onAdded(floorId: string): void;
}

export function AddFloorRow({ location, onAdded }: AddFloorRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createFloor = useCreateFloor(location.id);
  const [isFormOpen, setIsFormOpen] = useState(false);

  function handleCreated(floor: Schema<'Floor'>): void {
    setIsFormOpen(false);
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
        onPress={() => setIsFormOpen(true)}
        style={styles.button}
      />
      <Sheet
        isOpen={isFormOpen}
        title={t('adminLocations.floor.newTitle')}
        subtitle={location.name}
        onClose={() => setIsFormOpen(false)}
      >
        <FloorForm
          isSaving={createFloor.isPending}
          onSubmit={values => createFloor.mutate(values, { onSuccess: handleCreated })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-start', minHeight: sizes.row },
});
