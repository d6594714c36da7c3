import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { Schema } from '../../../types/api';
import { AddFloorRow } from './AddFloorRow';
import { FloorRow } from './FloorRow';
import { LocationMenu } from './LocationMenu';

interface LocationCardProps {
  location: Schema<'AdminLocation'>;
}

export function LocationCard({ location }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = (floorId: string): void => navigation.navigate('FloorEditor', { floorId });

  return (
    <ListGroup>
      <ListRow
        title={location.name}
        titleVariant="bodyStrong"
        subtitle={location.city}
        trailing={
          <>
            {!location.active && (
              <Badge tone="warning" label={t('adminLocations.location.inactive')} />
            )}
            <LocationMenu location={location} />
          </>
        }
      />
      {location.floors.map(floor => (
        <FloorRow key={floor.id} floor={floor} onPress={() => openEditor(floor.id)} />
      ))}
      <AddFloorRow location={location} onAdded={openEditor} />
    </ListGroup>
  );
}
