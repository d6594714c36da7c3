import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { spacing } from '../../../themes/dimensions';
import { PeriodChip } from './PeriodChip';
import type { ReportPeriod } from './report-periods';
import type { ReportScope } from './report-scopes';

interface ReportFiltersProps {
  scopeTitle: string;
  scopes: ReportScope[];
  scope: ReportScope;
  period: ReportPeriod;
  onChangeScope(scope: ReportScope): void;
  onChangePeriod(period: ReportPeriod): void;
}

export function ReportFilters({
  scopeTitle,
  scopes,
  scope,
  period,
  onChangeScope,
  onChangePeriod,
}: ReportFiltersProps): ReactElement {
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);

  return (
    <View style={styles.filters}>
      <Chip
        label={scope.label}
        accessibilityLabel={`${scopeTitle}: ${scope.fullName}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsScopeSheetOpen(true)}
      />
      <PeriodChip period={period} onChange={onChangePeriod} />
      <OptionSheet
        isOpen={isScopeSheetOpen}
        title={scopeTitle}
        options={scopes}
        value={scope.value}
        onChange={value => onChangeScope(scopes.find(option => option.value === value) ?? scope)}
        onClose={() => setIsScopeSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
