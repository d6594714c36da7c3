import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/buttons/Chip';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useServerClock } from '../../../hooks/useServerClock';
import { formatDateRange } from '../../../utils/date-ranges';
import { DateRangeForm } from './DateRangeForm';
import { getDateRange, isPreset, PRESETS, type ReportPeriod } from './report-periods';

interface PeriodChipProps {
  period: ReportPeriod;
  onChange(period: ReportPeriod): void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const today = useServerClock().date;
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const title = t('insights.dates.title');
  const label = isPreset(period) ? t(`insights.dates.presets.${period}`) : formatDateRange(period);
  const presetOptions = PRESETS.map(preset => ({
    value: preset,
    label: t(`insights.dates.presets.${preset}`),
    description: formatDateRange(getDateRange(preset, today)),
  }));

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isOpen={openSheet === 'presets'}
        title={title}
        options={[...presetOptions, { value: 'custom', label: t('insights.dates.custom') }]}
        value={isPreset(period) ? period : 'custom'}
        onChange={value => (value === 'custom' ? setOpenSheet('custom') : onChange(value))}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'custom'}
        title={t('insights.dates.custom')}
        onClose={closeSheet}
      >
        <DateRangeForm
          initialRange={getDateRange(period, today)}
          maximumDate={today}
          onSubmit={range => {
            closeSheet();
            onChange(range);
          }}
        />
      </Sheet>
    </>
  );
}
