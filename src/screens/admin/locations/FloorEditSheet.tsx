import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useDeleteFloor, useUpdateFloor } from '../../../hooks/useAdminLocations';
import type { Schema } from '../../../types/api';
import { DeleteDialog } from './DeleteDialog';
import { FloorFormSheet } from './FloorFormSheet';

interface FloorEditSheetProps {
  floor: Schema<'Floor'>;
  onClose(): void;
}

export function FloorEditSheet({ floor, onClose }: FloorEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateFloor = useUpdateFloor(floor.id);
  const deleteFloor = useDeleteFloor();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <>
      <FloorFormSheet
        isOpen={!isDeleteDialogOpen}
        title={t('adminLocations.floor.editTitle')}
        floor={floor}
        isSaving={updateFloor.isPending}
        onSubmit={values => updateFloor.mutate(values, { onSuccess: onClose })}
        onClose={onClose}
      >
        <Button
          variant="danger"
          icon={Trash}
          label={t('adminLocations.floor.delete')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </FloorFormSheet>
      <DeleteDialog
        isOpen={isDeleteDialogOpen}
        recordId={floor.id}
        name={floor.name}
        description={t('adminLocations.floor.deleteDescription')}
        confirmLabel={t('adminLocations.floor.delete')}
        deletion={deleteFloor}
        onClose={onClose}
      />
    </>
  );
}
