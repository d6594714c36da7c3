import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Sheet } from '../../../../components/sheets/Sheet';
import { DeskSearch, type DeskSearchProps } from './DeskSearch';

export function DeskSearchButton({ desks, onSelect }: DeskSearchProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDesk(deskId: string): void {
    setIsOpen(false);
    onSelect(deskId);
  }

  return (
    <>
      <IconButton
        variant="filled"
        icon={Search}
        accessibilityLabel={t('floorEditor.search.title')}
        isDisabled={desks.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('floorEditor.search.title')} onClose={() => setIsOpen(false)}>
        <DeskSearch desks={desks} onSelect={selectDesk} />
      </Sheet>
    </>
  );
}
