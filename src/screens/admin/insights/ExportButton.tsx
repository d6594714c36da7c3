import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useExportBookings } from '../../../hooks/useReports';
import { formatDateRange, type DateRange } from '../../../utils/date-ranges';
import type { ReportScope } from './report-scopes';

interface ExportButtonProps {
  scope: ReportScope;
  range: DateRange;
}

export function ExportButton({ scope, range }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exportBookings = useExportBookings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function startExport(): void {
    closeSheet();
    exportBookings.mutate({ ...range, ...scope.filter });
  }

  return (
    <>
      <IconButton
        icon={Download}
        accessibilityLabel={t('insights.export.title')}
        isDisabled={!isOnline}
        isLoading={exportBookings.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('insights.export.title')}
        subtitle={t('insights.export.description')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('insights.export.confirm')}
            icon={Share}
            isDisabled={!isOnline}
            onPress={startExport}
          />
        }
      >
        <ListGroup>
          <ListRow icon={scope.icon} title={scope.fullName} />
          <ListRow icon={CalendarRange} title={formatDateRange(range)} />
        </ListGroup>
      </Sheet>
    </>
  );
}
