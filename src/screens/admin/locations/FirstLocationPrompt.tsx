import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Card } from '../../../components/lists/Card';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';

interface FirstLocationPromptProps {
  onAdd(): void;
}

export function FirstLocationPrompt({ onAdd }: FirstLocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <StatusMessage
        icon={Building}
        title={t('adminLocations.emptyTitle')}
        description={t('adminLocations.emptyDescription')}
        action={
          <Button
            icon={Plus}
            label={t('adminLocations.location.add')}
            isDisabled={!isOnline}
            onPress={onAdd}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
});
