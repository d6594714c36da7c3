import CalendarX from 'lucide-react-native/icons/calendar-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { amenitiesCleared } from '../../../redux/booking-draft-slice';
import type { Schema } from '../../../types/api';
import { formatDateList } from '../../../utils/date-lists';
import { listFreeDesks } from '../../../utils/desk-filters';
import { ActionBanner } from './ActionBanner';

interface NoFreeDeskBannerProps {
  availability: Schema<'FloorAvailability'>;
}

export function NoFreeDeskBanner({
  availability: { desks, datesWithFreeDesks },
}: NoFreeDeskBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (listFreeDesks(desks).length > 0) {
    return (
      <ActionBanner
        tone="warning"
        icon={SlidersHorizontal}
        title={t('deskSelection.suggestion.filteredTitle')}
        detail={t('deskSelection.suggestion.filteredDetail')}
      >
        <Button
          variant="link"
          size="small"
          label={t('deskSelection.tray.clear')}
          accessibilityLabel={t('deskSelection.filters.clear')}
          onPress={() => dispatch(amenitiesCleared())}
        />
      </ActionBanner>
    );
  }
  if (datesWithFreeDesks.length > 0) {
    return (
      <ActionBanner
        tone="warning"
        icon={CalendarX}
        title={t('deskSelection.suggestion.partlyFullTitle')}
        detail={t('deskSelection.suggestion.partlyFullDetail', {
          dates: formatDateList(datesWithFreeDesks),
        })}
      />
    );
  }
  return (
    <ActionBanner
      tone="warning"
      icon={CalendarX}
      title={t('deskSelection.suggestion.fullTitle')}
      detail={t('deskSelection.suggestion.fullDetail')}
    />
  );
}
