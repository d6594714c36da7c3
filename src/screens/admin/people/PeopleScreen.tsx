import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/inputs/SearchField';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PagedList } from '../../../components/lists/PagedList';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useUsers } from '../../../hooks/useUsers';
import type { UserQuery } from '../../../services/admin/users-api';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { UserCard } from './UserCard';
import { UserDetails } from './UserDetails';

const FILTER_NAMES = ['everyone', 'admins', 'disabled'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, UserQuery> = {
  everyone: {},
  admins: { role: 'admin' },
  disabled: { status: 'disabled' },
};

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('everyone');
  const [selectedUser, setSelectedUser] = useState<Schema<'UserSummary'> | null>(null);
  const debouncedSearch = useDebouncedValue(search.trim());
  const users = useUsers({ ...FILTERS[filterName], search: debouncedSearch || undefined });
  const emptyReason = debouncedSearch ? 'noMatch' : 'noneDisabled';

  function selectUser(user: Schema<'UserSummary'>): void {
    Keyboard.dismiss();
    setSelectedUser(user);
  }

  return (
    <Screen>
      <ScreenHeader title={t('adminOffice.people.title')} />
      <View style={styles.filters}>
        <SearchField
          label={t('adminOffice.people.search')}
          value={search}
          onChangeText={setSearch}
        />
        <SegmentedControl<FilterName>
          options={FILTER_NAMES.map(value => ({
            value,
            label: t(`adminOffice.people.filters.${value}`),
          }))}
          value={filterName}
          onChange={setFilterName}
        />
      </View>
      <PagedList
        // A new list starts at the top.
        key={`${filterName}:${debouncedSearch}`}
        query={users}
        renderItem={user => <UserCard user={user} onPress={() => selectUser(user)} />}
        emptyState={
          <EmptyState
            icon={debouncedSearch ? UserRoundSearch : UserRoundCheck}
            title={t(`adminOffice.people.${emptyReason}Title`)}
            description={t(`adminOffice.people.${emptyReason}Description`)}
          />
        }
      />
      <Sheet isOpen={selectedUser !== null} onClose={() => setSelectedUser(null)}>
        {selectedUser && <UserDetails user={selectedUser} onDone={() => setSelectedUser(null)} />}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
