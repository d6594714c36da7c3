import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { formatDate } from '../../../utils/date-formats';
import type { BookingCriteria } from '../useBookingSchedule';
import { CheckInHint } from './CheckInHint';
import type { BookingConfirmation } from './useBookingConfirmation';

interface ConfirmationSheetProps {
  criteria: BookingCriteria;
  confirmation: BookingConfirmation;
}

export function ConfirmationSheet({
  criteria,
  confirmation,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { formatTimeRange } = useTimeFormats();
  const { pendingGroup, isSubmitting, submit, close } = confirmation;
  const { desks, dates, timeWindow } = pendingGroup ?? { ...criteria, desks: [] };

  return (
    <Sheet
      isOpen={pendingGroup !== undefined}
      title={t('deskSelection.confirmation.title')}
      subtitle={[criteria.location.name, criteria.floor.name, formatTimeRange(timeWindow)].join(
        ' · ',
      )}
      onClose={close}
      footer={
        <>
          <CheckInHint timeWindow={timeWindow} bookingCount={desks.length * dates.length} />
          <Button
            label={t('deskSelection.confirmation.submit')}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <ListGroup>
        {dates.flatMap(date =>
          desks.map(({ id, label }) => (
            <ListRow
              key={`${date}/${id}`}
              title={t('common.deskName', { label })}
              titleVariant="bodyStrong"
              value={formatDate(date, 'medium')}
            />
          )),
        )}
      </ListGroup>
    </Sheet>
  );
}
