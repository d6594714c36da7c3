import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { ClosureCard } from './ClosureCard';
import { ClosureRemovalDialog } from './ClosureRemovalDialog';
import { groupClosedDates, type Closure } from './closure-periods';

interface ClosureListProps {
  location: Schema<'AdminLocation'>;
}

export function ClosureList({ location }: ClosureListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [closureToRemove, setClosureToRemove] = useState<Closure | null>(null);
  const closures = groupClosedDates(location.closures);

  const addButton = (
    <Button
      icon={Plus}
      label={t('adminOffice.closures.add')}
      isDisabled={!isOnline}
      onPress={() =>
        navigation.navigate('NewClosure', { locationId: location.id, locationName: location.name })
      }
    />
  );

  return (
    <>
      {closures.length === 0 ? (
        <EmptyState
          icon={CalendarOff}
          title={t('adminOffice.closures.emptyTitle')}
          description={t('adminOffice.closures.emptyDescription', { location: location.name })}
          action={addButton}
        />
      ) : (
        <ScrollContent footer={addButton}>
          <View style={styles.cards}>
            <SectionHeader title={location.name} />
            {closures.map(closure => (
              <ClosureCard
                key={closure.startDate}
                closure={closure}
                onRemove={() => setClosureToRemove(closure)}
              />
            ))}
          </View>
        </ScrollContent>
      )}
      <ClosureRemovalDialog
        locationId={location.id}
        closure={closureToRemove}
        onClose={() => setClosureToRemove(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
