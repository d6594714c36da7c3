import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { useOccupancyReport } from '../../../hooks/useReports';
import { useServerClock } from '../../../hooks/useServerClock';
import { ExportButton } from './ExportButton';
import { ReportContent } from './ReportContent';
import { ReportFilters } from './ReportFilters';
import { ReportSkeleton } from './ReportSkeleton';
import { getDateRange, type ReportPeriod } from './report-periods';
import { buildOrganizationScope, listReportScopes } from './report-scopes';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useServerClock().date;
  const { data: locations = [] } = useAdminLocations();
  const [scope, setScope] = useState(buildOrganizationScope);
  const [period, setPeriod] = useState<ReportPeriod>('fourWeeks');
  const range = getDateRange(period, today);
  const reportQuery = useOccupancyReport({ ...range, ...scope.filter });

  return (
    <Screen>
      <ScreenHeader
        title={t('insights.title')}
        actions={<ExportButton scope={scope} range={range} />}
      />
      <ReportFilters
        scopeTitle={t('insights.scope.title')}
        scopes={listReportScopes(locations)}
        scope={scope}
        period={period}
        onChangeScope={setScope}
        onChangePeriod={setPeriod}
      />
      {reportQuery.data ? (
        <ReportContent
          report={reportQuery.data}
          locations={locations}
          scope={scope}
          period={period}
          range={range}
        />
      ) : (
        <QueryFallback query={reportQuery} skeleton={<ReportSkeleton />} />
      )}
    </Screen>
  );
}
