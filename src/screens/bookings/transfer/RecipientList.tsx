import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Avatar } from '../../../components/lists/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { useColleagues } from '../../../hooks/useColleagues';
import type { Schema } from '../../../types/api';
import { ColleagueSections } from '../../colleagues/ColleagueSections';

interface RecipientListProps {
  search: string;
  onSelect(colleague: Schema<'Colleague'>): void;
}

export function RecipientList({ search, onSelect }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const colleagues = useColleagues(search);

  return (
    <ColleagueSections
      query={colleagues}
      title={t('bookings.transfer.colleagues')}
      renderRow={colleague => (
        <ListRow
          title={colleague.name}
          titleVariant="bodyStrong"
          leading={<Avatar name={colleague.name} />}
          hasChevron
          onPress={() => onSelect(colleague)}
        />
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
