import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Typography } from '../../../components/typography/Typography';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { formatDateRange, type DateRange } from '../../../utils/date-ranges';
import { DeskRanking } from './DeskRanking';
import { EmptyReport } from './EmptyReport';
import { HeatMapCard } from './HeatMapCard';
import { MetricSheet, type Metric } from './MetricSheet';
import { RateTiles } from './RateTiles';
import { ReportCard } from './ReportCard';
import { WeekdayChart } from './WeekdayChart';
import type { ReportPeriod } from './report-periods';
import { findFirstFloor, type ReportScope } from './report-scopes';

interface ReportContentProps {
  report: Schema<'OccupancyReport'>;
  locations: Schema<'AdminLocation'>[];
  scope: ReportScope;
  period: ReportPeriod;
  range: DateRange;
}

export function ReportContent({
  report,
  locations,
  scope,
  period,
  range,
}: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [explainedMetric, setExplainedMetric] = useState<Metric | null>(null);

  function openHeatMap(floorId: string, deskId?: string): void {
    navigation.navigate('HeatMap', { floorId, deskId, period });
  }

  if (report.bookedDeskDays === 0) {
    return <EmptyReport availableDeskDays={report.availableDeskDays} />;
  }

  const firstFloor = findFirstFloor(locations, scope.filter);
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
        {firstFloor && (
          <HeatMapCard floor={firstFloor} onPress={() => openHeatMap(firstFloor.id)} />
        )}
        <ReportCard metric="desks" onExplain={setExplainedMetric}>
          <DeskRanking
            report={report}
            hasFloorNames={scope.filter.floorId === undefined}
            onPressDesk={desk => openHeatMap(desk.floorId, desk.id)}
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
