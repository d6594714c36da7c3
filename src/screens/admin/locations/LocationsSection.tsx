import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Card } from '../../../components/lists/Card';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAdminLocations, useCreateLocation } from '../../../hooks/useAdminLocations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { spacing } from '../../../themes/dimensions';
import { LocationCard } from './LocationCard';
import { LocationForm } from './LocationForm';

export function LocationsSection(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const locationsQuery = useAdminLocations();
  const createLocation = useCreateLocation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  useRefetchOnFocus(locationsQuery.refetch);

  const locations = locationsQuery.data;
  const isEmpty = locations?.length === 0;
  const closeForm = (): void => setIsFormOpen(false);
  const addButton = (
    <Button
      variant={isEmpty ? 'primary' : 'link'}
      size={isEmpty ? 'large' : 'small'}
      icon={Plus}
      label={t('adminLocations.location.add')}
      isDisabled={!isOnline}
      onPress={() => setIsFormOpen(true)}
    />
  );

  return (
    <View>
      <SectionHeader title={t('adminLocations.title')} action={!isEmpty && addButton} />
      {!locations && (
        <View style={styles.fallback}>
          <QueryFallback query={locationsQuery} />
        </View>
      )}
      {isEmpty && (
        <Card style={styles.prompt}>
          <StatusMessage
            icon={Building}
            title={t('adminLocations.emptyTitle')}
            description={t('adminLocations.emptyDescription')}
            action={addButton}
          />
        </Card>
      )}
      <View style={styles.cards}>
        {locations?.map(location => (
          <LocationCard key={location.id} location={location} />
        ))}
      </View>
      <Sheet isOpen={isFormOpen} title={t('adminLocations.location.newTitle')} onClose={closeForm}>
        <LocationForm
          isSaving={createLocation.isPending}
          onSubmit={values => createLocation.mutate(values, { onSuccess: closeForm })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // QueryFallback has its own gutter, which would add to that of the surrounding scroll view.
  fallback: { marginHorizontal: -spacing.lg },
  prompt: { padding: spacing.xl },
  cards: { gap: spacing.sm },
});
