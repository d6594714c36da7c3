import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Avatar } from '../../../components/lists/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { PagedList } from '../../../components/lists/PagedList';
import { useColleagueDirectory } from '../../../hooks/useColleagueDirectory';
import type { Schema } from '../../../types/api';

interface RecipientListProps {
  search: string;
  onSelect(colleague: Schema<'Colleague'>): void;
}

export function RecipientList({ search, onSelect }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const colleagues = useColleagueDirectory(search);

  return (
    <PagedList
      query={colleagues}
      renderItem={colleague => (
        <ListGroup>
          <ListRow
            title={colleague.name}
            leading={<Avatar name={colleague.name} />}
            hasChevron
            onPress={() => onSelect(colleague)}
          />
        </ListGroup>
      )}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={t('bookings.transfer.emptyTitle')}
          description={t('bookings.transfer.emptyDescription')}
        />
      }
    />
  );
}
