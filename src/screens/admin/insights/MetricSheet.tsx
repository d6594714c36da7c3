import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { Typography } from '../../../components/typography/Typography';
import type { Schema } from '../../../types/api';

export type Metric = 'booked' | 'occupied' | 'noShow' | 'weekdays' | 'desks';

interface MetricSheetProps {
  /** `null` closes the sheet. */
  metric: Metric | null;
  report: Schema<'OccupancyReport'>;
  onClose(): void;
}

/** Explains one metric, with the counts of `report` that it is computed from. */
export function MetricSheet({ metric, report, onClose }: MetricSheetProps): ReactElement {
  const { t } = useTranslation();
  const texts = metric && t(`insights.metrics.${metric}`, { returnObjects: true, replace: report });

  return (
    <Sheet
      isOpen={metric !== null}
      title={texts?.title}
      subtitle={texts?.calculation}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('insights.gotIt')} onPress={onClose} />}
    >
      <Typography>{texts?.explanation}</Typography>
    </Sheet>
  );
}
