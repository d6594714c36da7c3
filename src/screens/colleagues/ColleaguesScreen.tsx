import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DateStrip } from '../../components/pickers/DateStrip';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { useServerClock } from '../../hooks/useServerClock';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../themes/dimensions';
import { isTooLateToBook, listBookingDays, resolveDates } from '../../utils/booking-days';
import { ColleagueList } from './ColleagueList';
import { VisibilityPrompt } from './VisibilityPrompt';

type ColleaguesScreenProps = StaticScreenProps<{ date: string } | undefined>;

export function ColleaguesScreen({ route }: ColleaguesScreenProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useServerClock();
  const location = useSelectedLocation();
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? now.date);
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const days = listBookingDays(settings, location?.closures ?? [], now.date);
  const [date = now.date] = resolveDates([selectedDate], days);
  const isBookable = date !== now.date || !isTooLateToBook(settings, now.time);

  return (
    <Screen>
      <ScreenHeader title={t('colleagues.title')} />
      <DateStrip role="radio" days={days} selectedDates={[date]} onPressDate={setSelectedDate} />
      <View style={styles.search}>
        <SearchField label={t('colleagues.search')} value={search} onChangeText={setSearch} />
      </View>
      {location && (
        <ColleagueList
          location={location}
          date={date}
          search={debouncedSearch}
          isBookable={isBookable}
        />
      )}
      <VisibilityPrompt />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
