import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useColleagueBookings } from '../../hooks/useColleagues';
import type { Schema } from '../../types/api';
import { ColleagueRow } from './ColleagueRow';
import { ColleagueSections } from './ColleagueSections';
import { useRequestNearbyDesk } from './useRequestNearbyDesk';

interface ColleagueListProps {
  location: Schema<'Location'>;
  date: string;
  search: string;
  isBookable: boolean;
}

export function ColleagueList({
  location,
  date,
  search,
  isBookable,
}: ColleagueListProps): ReactElement {
  const { t } = useTranslation();
  const requestNearbyDesk = useRequestNearbyDesk(location.id, date);
  const query = useColleagueBookings({ locationId: location.id, date, search });
  const hasFavorites = query.data?.pages[0]?.items[0]?.isFavorite;
  const emptyCause = search === '' ? 'empty' : 'noMatch';
  const values = { location: location.name };

  return (
    <ColleagueSections
      query={query}
      title={t(hasFavorites ? 'colleagues.alsoAtLocation' : 'colleagues.atLocation', values)}
      renderRow={colleague => (
        <ColleagueRow
          colleague={colleague}
          isBookable={isBookable}
          onSitNearby={() => requestNearbyDesk(colleague)}
        />
      )}
      emptyState={
        <EmptyState
          icon={emptyCause === 'empty' ? UsersRound : SearchX}
          title={t(`colleagues.${emptyCause}Title`)}
          description={t(`colleagues.${emptyCause}Description`, values)}
        />
      }
    />
  );
}
