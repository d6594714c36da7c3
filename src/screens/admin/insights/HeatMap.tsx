import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { FloorPlan } from '../../../components/floor-plan/FloorPlan';
import type { PlanFloor, PlanPin } from '../../../components/floor-plan/floor-plan-types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useOccupancyReport } from '../../../hooks/useReports';
import { useServerClock } from '../../../hooks/useServerClock';
import { usePlatform } from '../../../platform/platform-context';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { EmptyReport } from './EmptyReport';
import { HeatMapSkeleton } from './HeatMapSkeleton';
import { HeatMapSummary } from './HeatMapSummary';
import { getHeatVariant } from './rates';
import { getDateRange, type ReportPeriod } from './report-periods';

interface HeatMapProps {
  floor: PlanFloor;
  floorName: string;
  period: ReportPeriod;
  initialDeskId?: string;
}

export function HeatMap({ floor, floorName, period, initialDeskId }: HeatMapProps): ReactElement {
  const { haptics } = usePlatform();
  const paddingBottom = useBottomInset();
  const today = useServerClock().date;
  const reportQuery = useOccupancyReport({ ...getDateRange(period, today), floorId: floor.id });
  const report = reportQuery.data;
  const pins = useMemo(() => report?.floorDesks.map(buildHeatPin) ?? [], [report]);
  const [selectedDeskId, setSelectedDeskId] = useState(initialDeskId);

  function toggleDesk(deskId: string): void {
    haptics.playSelection();
    setSelectedDeskId(deskId === selectedDeskId ? undefined : deskId);
  }

  if (!report) {
    return <QueryFallback query={reportQuery} skeleton={<HeatMapSkeleton />} />;
  }
  if (report.bookedDeskDays === 0) {
    return <EmptyReport availableDeskDays={report.availableDeskDays} />;
  }
  return (
    <View style={[styles.heatMap, { paddingBottom }]}>
      <FloorPlan
        floor={floor}
        pins={pins}
        selectedPinIds={selectedDeskId === undefined ? [] : [selectedDeskId]}
        focusedPinId={initialDeskId}
        onPressPin={toggleDesk}
      />
      <HeatMapSummary report={report} floorName={floorName} selectedDeskId={selectedDeskId} />
    </View>
  );
}

function buildHeatPin({ id, label, x, y, occupiedRate }: Schema<'DeskOccupancy'>): PlanPin {
  return { id, label, x, y, variant: getHeatVariant(occupiedRate) };
}

const styles = StyleSheet.create({
  heatMap: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
