import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { useUpdateFloor } from '../../../hooks/useAdminLocations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';

interface FloorOrderRowProps {
  floor: Schema<'Floor'>;
  index: number;
  floorCount: number;
  onEdit(): void;
}

export function FloorOrderRow({
  floor: { id, name },
  index,
  floorCount,
  onEdit,
}: FloorOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const updateFloor = useUpdateFloor(id);
  const canMove = useIsOnline() && !updateFloor.isPending;

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={ArrowUp}
        accessibilityLabel={t('adminLocations.floor.moveUp', { name })}
        isDisabled={!canMove || index === 0}
        onPress={() => updateFloor.mutate({ order: index - 1 })}
      />
      <IconButton
        icon={ArrowDown}
        accessibilityLabel={t('adminLocations.floor.moveDown', { name })}
        isDisabled={!canMove || index === floorCount - 1}
        onPress={() => updateFloor.mutate({ order: index + 1 })}
      />
      <IconButton
        icon={Pencil}
        color="primaryText"
        accessibilityLabel={t('adminLocations.floor.edit', { name })}
        onPress={onEdit}
      />
    </View>
  );

  return <ListRow title={name} titleVariant="bodyStrong" trailing={buttons} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
});
