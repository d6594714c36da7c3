import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import type { Tone } from '../../../themes/colors';
import type { FloorDesk } from '../../../types/floor-desk';
import { getDurationMinutes, subtractRanges, type TimeRange } from '../../../utils/time-ranges';

// A shorter gap is rarely worth a trip to the office.
const MIN_NOTABLE_GAP_MINUTES = 120;

const STATE_TONES: Record<FloorDesk['state'], Tone> = {
  free: 'success',
  booked: 'neutral',
  mine: 'info',
  disabled: 'neutral',
  unknown: 'neutral',
};

interface DeskStateBadgeProps {
  desk: FloorDesk;
  timeWindow: TimeRange;
}

/** The desk's state, or when a booked desk is free for a good part of `timeWindow`. */
export function DeskStateBadge({ desk, timeWindow }: DeskStateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormats();
  const minGapMinutes = Math.max(MIN_NOTABLE_GAP_MINUTES, useSettings().minBookingMinutes);

  function getLabel(): string {
    const gaps = desk.state === 'booked' ? subtractRanges(timeWindow, desk.bookedRanges) : [];
    const gap = gaps.find(range => getDurationMinutes(range) >= minGapMinutes);
    if (gap?.start === timeWindow.start) {
      return t('deskSelection.list.freeUntil', { time: formatTime(gap.end) });
    }
    if (gap?.end === timeWindow.end) {
      return t('deskSelection.list.freeFrom', { time: formatTime(gap.start) });
    }
    return t(`floorPlan.states.${desk.state}`);
  }

  return <Badge tone={STATE_TONES[desk.state]} label={getLabel()} />;
}
