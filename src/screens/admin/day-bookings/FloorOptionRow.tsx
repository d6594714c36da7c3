import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { sizes } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { SelectOption } from '../../../types/select-option';

interface FloorOptionRowProps {
  floors: SelectOption<string>[];
  selectedFloor: SelectOption<string>;
  onChange(floorId: string): void;
}

export function FloorOptionRow({
  floors,
  selectedFloor,
  onChange,
}: FloorOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Layers}
        title={selectedFloor.label}
        titleVariant="bodyStrong"
        subtitle={selectedFloor.description}
        trailing={<ChevronDown size={sizes.icon} color={colors.textMuted} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('adminLocations.floor.title')}
        options={floors}
        value={selectedFloor.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
