import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useClientState } from '../../../redux/store';
import type { DeskSuggestion } from '../../../utils/desk-suggestions';
import { listAmenityLabels } from '../amenity-labels';
import { ActionBanner } from './ActionBanner';

interface SuggestionBannerProps {
  suggestion: DeskSuggestion;
  /** The tray has its own Book button, for other desks. */
  isTrayOpen: boolean;
  onBook(): void;
}

export function SuggestionBanner({
  suggestion: { desk, reason },
  isTrayOpen,
  onBook,
}: SuggestionBannerProps): ReactElement {
  const { t } = useTranslation();
  const name = useClientState(state => state.bookingDraft.nearbyColleague?.name ?? '');
  const details = [
    t(`deskSelection.suggestion.reasons.${reason}`, { name }),
    ...listAmenityLabels(desk.amenities).slice(0, 1),
  ];

  return (
    <ActionBanner
      tone="success"
      icon={Zap}
      title={t('deskSelection.suggestion.title', { label: desk.label })}
      detail={details.join(' · ')}
    >
      {!isTrayOpen && (
        <Button
          size="small"
          label={t('deskSelection.book')}
          accessibilityLabel={t('deskSelection.suggestion.book', { label: desk.label })}
          onPress={onBook}
        />
      )}
    </ActionBanner>
  );
}
