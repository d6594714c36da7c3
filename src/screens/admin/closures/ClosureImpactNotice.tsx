import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { getErrorMessage } from '../../../services/http/error-messages';
import type { Schema } from '../../../types/api';

interface ClosureImpactNoticeProps {
  impact: UseQueryResult<Schema<'ClosureImpact'>>;
}

export function ClosureImpactNotice({ impact }: ClosureImpactNoticeProps): ReactElement {
  const { t } = useTranslation();

  if (impact.error) {
    return <Notice tone="danger" message={getErrorMessage(impact.error)} />;
  }
  if (!impact.data) {
    const message = t(`adminOffice.closures.${impact.isPaused ? 'countOffline' : 'counting'}`);
    return <Notice tone="info" icon={Hourglass} message={message} />;
  }
  const count = impact.data.bookingCount;
  const message = t('adminOffice.closures.impact', { count });
  if (count === 0) {
    return <Notice tone="success" icon={CircleCheck} message={message} />;
  }
  return <Notice tone="warning" message={message} />;
}
