import { FlashList } from '@shopify/flash-list';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Avatar } from '../../../components/lists/Avatar';
import { Divider } from '../../../components/lists/Divider';
import { ListRow } from '../../../components/lists/ListRow';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useColleagues } from '../../../hooks/useColleagues';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';

interface RecipientListProps {
  search: string;
  onSelect(colleague: Schema<'Colleague'>): void;
}

export function RecipientList({ search, onSelect }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const colleagues = useColleagues(search);

  if (!colleagues.data) {
    return <QueryFallback query={colleagues} />;
  }
  if (colleagues.data.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('bookings.transfer.emptyTitle')}
        description={t('bookings.transfer.emptyDescription')}
      />
    );
  }
  return (
    <FlashList
      data={colleagues.data}
      keyExtractor={colleague => colleague.id}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          leading={<Avatar name={item.name} />}
          hasChevron
          onPress={() => onSelect(item)}
        />
      )}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => colleagues.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
