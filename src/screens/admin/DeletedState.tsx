import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';

interface DeletedStateProps {
  recordType: 'location' | 'floor';
}

export function DeletedState({ recordType }: DeletedStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={t(`adminLocations.${recordType}.missingTitle`)}
      description={t('adminLocations.missingDescription')}
    />
  );
}
