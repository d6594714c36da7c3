import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/inputs/SearchField';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { t } from '../../../i18n/i18n';
import { useClientState } from '../../../redux/store';
import { spacing } from '../../../themes/dimensions';
import { hasAmenities } from '../../../utils/desk-filters';
import { DeskRow } from './DeskRow';
import { searchDesks } from './desk-search';
import type { DeskViewProps } from './desk-view-props';

export function DeskList({
  criteria,
  desks,
  selectedDeskIds,
  trayHeight,
  banner,
  onPressDesk,
}: DeskViewProps): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), trayHeight);
  const amenities = useClientState(state => state.bookingDraft.amenities);
  const [search, setSearch] = useState('');
  const matchingDesks = useMemo(
    () => searchDesks(desks, search).filter(desk => hasAmenities(desk, amenities)),
    [desks, amenities, search],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('deskSelection.list.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      {matchingDesks.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('deskSelection.list.emptyTitle')}
          description={t('deskSelection.list.emptyDescription')}
        />
      ) : (
        <FlashList
          key={criteria.floor.id}
          data={matchingDesks}
          keyExtractor={desk => desk.id}
          renderItem={({ item: desk }) => (
            <DeskRow
              desk={desk}
              timeWindow={criteria.timeWindow}
              isSelected={selectedDeskIds.includes(desk.id)}
              onPress={() => onPressDesk(desk.id)}
            />
          )}
          ListHeaderComponent={search === '' ? <View style={styles.banner}>{banner}</View> : null}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.sm },
});
