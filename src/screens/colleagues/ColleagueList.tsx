import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useColleagueBookings } from '../../hooks/useColleagues';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';
import { ColleagueRow } from './ColleagueRow';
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
  const paddingBottom = useBottomInset();
  const requestNearbyDesk = useRequestNearbyDesk(location.id, date);
  const query = useColleagueBookings({ locationId: location.id, date, search });

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const colleagues = query.data.pages.flatMap(page => page.items);
  if (colleagues.length === 0) {
    const cause = search === '' ? 'empty' : 'noMatch';
    return (
      <EmptyState
        icon={cause === 'empty' ? UsersRound : SearchX}
        title={t(`colleagues.${cause}Title`)}
        description={t(`colleagues.${cause}Description`, { location: location.name })}
      />
    );
  }

  // The server lists favourites first, so a change of `isFavorite` is a section boundary.
  const othersKey = colleagues[0]?.isFavorite ? 'alsoAtLocation' : 'atLocation';

  function renderColleague(
    colleague: Schema<'ColleagueWithBookings'>,
    index: number,
  ): ReactElement {
    const isFirst = colleagues[index - 1]?.isFavorite !== colleague.isFavorite;
    const sectionKey = colleague.isFavorite ? 'favorites' : othersKey;
    return (
      <>
        {isFirst && (
          <SectionHeader title={t(`colleagues.${sectionKey}`, { location: location.name })} />
        )}
        <ColleagueRow
          colleague={colleague}
          isFirst={isFirst}
          isLast={colleagues[index + 1]?.isFavorite !== colleague.isFavorite}
          isBookable={isBookable}
          onSitNearby={() => requestNearbyDesk(colleague)}
        />
      </>
    );
  }

  return (
    <FlashList
      data={colleagues}
      keyExtractor={colleague => colleague.id}
      renderItem={({ item, index }) => renderColleague(item, index)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator /> : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
