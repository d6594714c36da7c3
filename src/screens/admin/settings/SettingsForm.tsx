import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { DiscardChangesDialog } from '../../../components/sheets/DiscardChangesDialog';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import { CheckInSection } from './CheckInSection';
import { DomainsSection } from './DomainsSection';
import { HoursSection } from './HoursSection';
import { LimitsSection } from './LimitsSection';
import { RetentionSection } from './RetentionSection';
import { SettingsWarningDialog } from './SettingsWarningDialog';
import { useSettingsForm } from './useSettingsForm';

interface SettingsFormProps {
  initialSettings: Schema<'AdminSettings'>;
}

export function SettingsForm({ initialSettings }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useSettingsForm(initialSettings);

  return (
    <Screen>
      <ScreenHeader
        title={t('adminOffice.settings.title')}
        actions={
          <Button
            variant="link"
            label={t('common.save')}
            isDisabled={!form.hasChanges || !isOnline}
            isLoading={form.isSaving}
            onPress={form.submitForm}
            style={styles.saveButton}
          />
        }
      />
      <ScrollContent>
        <HoursSection control={form.control} />
        <LimitsSection control={form.control} />
        <CheckInSection control={form.control} />
        <DomainsSection control={form.control} />
        <RetentionSection control={form.control} />
      </ScrollContent>
      <SettingsWarningDialog
        changes={form.unconfirmedChanges ?? {}}
        isSaving={form.isSaving}
        onConfirm={form.saveChanges}
        onClose={form.dismissWarnings}
      />
      <DiscardChangesDialog hasChanges={form.hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { paddingHorizontal: spacing.md },
});
