import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDeleteFloor, useUpdateFloor } from '../../../hooks/useAdminLocations';
import type { Schema } from '../../../types/api';
import { DeleteDialog } from './DeleteDialog';
import { FloorForm } from './FloorForm';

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
      <Sheet
        isOpen={!isDeleteDialogOpen}
        title={t('adminLocations.floor.editTitle')}
        onClose={onClose}
      >
        <FloorForm
          initialName={floor.name}
          isSaving={updateFloor.isPending}
          onSubmit={values => updateFloor.mutate(values, { onSuccess: onClose })}
        />
        <Button
          variant="danger"
          icon={Trash}
          label={t('adminLocations.floor.delete')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Sheet>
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
