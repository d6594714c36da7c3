import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/feedback/Notice';
import { useUnprintableNames } from '../../../../hooks/useQrLabels';

interface UnprintableNamesNoticeProps {
  floorId: string;
}

export function UnprintableNamesNotice({
  floorId,
}: UnprintableNamesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: names = [] } = useUnprintableNames(floorId);
  const [name] = names;

  if (name === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('floorEditor.stickers.unprintable', { name, count: names.length })}
    />
  );
}
