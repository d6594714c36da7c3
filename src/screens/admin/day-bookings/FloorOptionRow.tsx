import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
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
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Layers}
        title={selectedFloor.label}
        titleVariant="bodyStrong"
        subtitle={selectedFloor.description}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('adminOffice.dayBookings.floor')}
        options={floors}
        value={selectedFloor.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
