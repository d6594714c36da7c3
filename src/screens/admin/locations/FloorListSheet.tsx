import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Schema } from '../../../types/api';
import { FloorEditSheet } from './FloorEditSheet';
import { FloorOrderRow } from './FloorOrderRow';

interface FloorListSheetProps {
  isOpen: boolean;
  floors: Schema<'Floor'>[];
  onClose(): void;
}

export function FloorListSheet({ isOpen, floors, onClose }: FloorListSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editedFloor, setEditedFloor] = useState<Schema<'Floor'>>();

  return (
    <>
      <Sheet
        isOpen={isOpen && !editedFloor}
        title={t('adminLocations.floor.listTitle')}
        subtitle={t('adminLocations.floor.listSubtitle')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <ListGroup>
          {floors.map((floor, index) => (
            <FloorOrderRow
              key={floor.id}
              floor={floor}
              index={index}
              floorCount={floors.length}
              onEdit={() => setEditedFloor(floor)}
            />
          ))}
          {floors.length === 0 && (
            <ListRow title={t('adminLocations.floor.none')} color="textMuted" />
          )}
        </ListGroup>
      </Sheet>
      {editedFloor && (
        <FloorEditSheet floor={editedFloor} onClose={() => setEditedFloor(undefined)} />
      )}
    </>
  );
}
