import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schema } from '../../../types/api';
import { listSettingsWarnings } from './settings-changes';

interface SettingsWarningDialogProps {
  /** The dialog is open while these have warnings. */
  changes: Schema<'SettingsUpdate'>;
  isSaving: boolean;
  onConfirm(changes: Schema<'SettingsUpdate'>): void;
  onClose(): void;
}

export function SettingsWarningDialog({
  changes,
  isSaving,
  onConfirm,
  onClose,
}: SettingsWarningDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const warnings = listSettingsWarnings(changes);
  const isErasing = Boolean(changes.retentionDays);

  return (
    <Sheet
      isOpen={warnings.length > 0}
      title={t('adminOffice.settings.warnings.title')}
      subtitle={t('adminOffice.settings.warnings.description')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isErasing ? 'danger' : 'primary'}
            label={t(`adminOffice.settings.warnings.${isErasing ? 'confirmErasure' : 'confirm'}`)}
            isDisabled={!isOnline}
            isLoading={isSaving}
            onPress={() => onConfirm(changes)}
          />
          <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
        </>
      }
    >
      {warnings.map(warning => (
        <Notice key={warning.message} {...warning} />
      ))}
    </Sheet>
  );
}
