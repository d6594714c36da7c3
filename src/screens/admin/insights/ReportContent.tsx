import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Typography } from '../../../components/typography/Typography';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { DeskRanking } from './DeskRanking';
import { EmptyReport } from './EmptyReport';
import { MetricSheet, type Metric } from './MetricSheet';
import { RateTiles } from './RateTiles';
import { ReportCard } from './ReportCard';
import { WeekdayChart } from './WeekdayChart';
import { formatDateRange, type DateRange, type ReportPeriod } from './report-periods';

interface ReportContentProps {
  report: Schema<'OccupancyReport'>;
  period: ReportPeriod;
  range: DateRange;
}

export function ReportContent({ report, period, range }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [explainedMetric, setExplainedMetric] = useState<Metric | null>(null);

  if (report.bookedDeskDays === 0) {
    return <EmptyReport report={report} />;
  }

  const coverage = [formatDateRange(range), t('common.deskCount', { count: report.deskCount })];

  return (
    <ScrollContent>
      <View style={styles.sections}>
        <Typography variant="caption" color="textMuted">
          {coverage.join(' · ')}
        </Typography>
        <RateTiles report={report} onExplain={setExplainedMetric} />
        <ReportCard metric="weekdays" onExplain={setExplainedMetric}>
          <WeekdayChart weekdays={report.weekdays} />
        </ReportCard>
        <ReportCard metric="desks" onExplain={setExplainedMetric}>
          <DeskRanking
            report={report}
            onOpenHeatMap={target => navigation.navigate('HeatMap', { ...target, period })}
          />
        </ReportCard>
      </View>
      <MetricSheet
        metric={explainedMetric}
        report={report}
        onClose={() => setExplainedMetric(null)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
