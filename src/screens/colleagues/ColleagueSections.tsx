import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/lists/Divider';
import { PagedList } from '../../components/lists/PagedList';
import { SectionHeader } from '../../components/lists/SectionHeader';
import type { Page, PagedQuery } from '../../hooks/usePagedQuery';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import type { Schema } from '../../types/api';

interface ColleagueSectionsProps<Colleague> {
  /** Lists favourites first. */
  query: PagedQuery<Page<Colleague>>;
  /** The heading of the colleagues who are not favourites. */
  title: string;
  emptyState: ReactElement;
  renderRow(colleague: Colleague): ReactElement;
}

/** A paged list of colleagues in two cards: the favourites, then the others. */
export function ColleagueSections<Colleague extends Schema<'Colleague'>>({
  title,
  renderRow,
  ...listProps
}: ColleagueSectionsProps<Colleague>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderItem(colleague: Colleague, index: number, colleagues: Colleague[]): ReactElement {
    const isFirst = colleagues[index - 1]?.isFavorite !== colleague.isFavorite;
    const isLast = colleagues[index + 1]?.isFavorite !== colleague.isFavorite;

    return (
      <>
        {isFirst && (
          <SectionHeader title={colleague.isFavorite ? t('colleagues.favorites') : title} />
        )}
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
          {!isFirst && <Divider />}
          {renderRow(colleague)}
        </View>
      </>
    );
  }

  return <PagedList {...listProps} renderItem={renderItem} itemGap={0} />;
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
