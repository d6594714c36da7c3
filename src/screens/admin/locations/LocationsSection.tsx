import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { LocationCard } from './LocationCard';

interface LocationsSectionProps {
  query: UseQueryResult<Schema<'AdminLocation'>[]>;
  onAdd(): void;
}

export function LocationsSection({ query, onAdd }: LocationsSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const addButton = (
    <Button
      variant="link"
      size="small"
      icon={Plus}
      label={t('adminLocations.location.add')}
      isDisabled={!isOnline}
      onPress={onAdd}
    />
  );

  return (
    <View>
      <SectionHeader title={t('adminLocations.title')} action={addButton} />
      {query.data ? (
        <View style={styles.cards}>
          {query.data.map(location => (
            <LocationCard key={location.id} location={location} />
          ))}
        </View>
      ) : (
        <View style={styles.fallback}>
          <QueryFallback query={query} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  // QueryFallback has its own gutter, which would add to that of the surrounding scroll view.
  fallback: { marginHorizontal: -spacing.lg },
});
