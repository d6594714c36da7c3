import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { TimezoneList, type TimezoneListProps } from './TimezoneList';
import { formatTimezone } from './timezones';

export function TimezoneRow({ value, onChange }: TimezoneListProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('adminOffice.settings.timezone.title');

  function selectTimezone(timezone: string): void {
    setIsOpen(false);
    onChange(timezone);
  }

  return (
    <>
      <ListRow
        title={title}
        value={formatTimezone(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} isScrollable={false} onClose={() => setIsOpen(false)}>
        <TimezoneList value={value} onChange={selectTimezone} />
      </Sheet>
    </>
  );
}
