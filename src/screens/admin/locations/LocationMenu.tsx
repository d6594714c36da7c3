import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDeleteLocation, useUpdateLocation } from '../../../hooks/useAdminLocations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { DeleteDialog } from './DeleteDialog';
import { FloorListSheet } from './FloorListSheet';
import { LocationFormSheet } from './LocationFormSheet';

interface LocationMenuProps {
  location: Schema<'AdminLocation'>;
}

/** A location's options button, with its menu and the sheets that the menu leads to. */
export function LocationMenu({ location }: LocationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updateLocation = useUpdateLocation(location.id);
  const deleteLocation = useDeleteLocation();
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'floors' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openClosures(): void {
    closeSheet();
    navigation.navigate('Closures', { locationId: location.id });
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('adminLocations.location.options', { name: location.name })}
        onPress={() => setSheet('menu')}
      />
      <Sheet
        isOpen={sheet === 'menu'}
        title={location.name}
        subtitle={location.city}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow
            icon={Pencil}
            title={t('adminLocations.location.edit')}
            hasChevron
            isDisabled={!isOnline}
            onPress={() => setSheet('edit')}
          />
          <ListRow
            icon={Layers}
            title={t('adminLocations.floor.editAll')}
            hasChevron
            isDisabled={!isOnline || location.floors.length === 0}
            onPress={() => setSheet('floors')}
          />
          <ListRow
            icon={CalendarOff}
            title={t('adminLocations.location.closures')}
            hasChevron
            onPress={openClosures}
          />
        </ListGroup>
        <ListGroup>
          <SwitchRow
            title={t('adminLocations.location.active')}
            subtitle={t('adminLocations.location.activeHint')}
            isOn={location.active}
            isDisabled={!isOnline || updateLocation.isPending}
            onChange={active => updateLocation.mutate({ active })}
          />
        </ListGroup>
        <Button
          variant="danger"
          icon={Trash}
          label={t('adminLocations.location.delete')}
          isDisabled={!isOnline}
          onPress={() => setSheet('delete')}
        />
      </Sheet>
      <LocationFormSheet
        isOpen={sheet === 'edit'}
        title={t('adminLocations.location.edit')}
        location={location}
        isSaving={updateLocation.isPending}
        onSubmit={values => updateLocation.mutate(values, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      <FloorListSheet isOpen={sheet === 'floors'} floors={location.floors} onClose={closeSheet} />
      <DeleteDialog
        isOpen={sheet === 'delete'}
        recordId={location.id}
        name={location.name}
        description={t('adminLocations.location.deleteDescription')}
        confirmLabel={t('adminLocations.location.delete')}
        deletion={deleteLocation}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of the floors below it.
  button: { marginRight: -spacing.md },
});
