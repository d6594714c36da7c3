import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import type { ApiMutation } from '../../../hooks/useApiMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/http/error-messages';
import { showToast } from '../../../services/toast/toast';

interface DeleteDialogProps {
  isOpen: boolean;
  recordId: string;
  name: string;
  description: string;
  confirmLabel: string;
  deletion: ApiMutation<unknown, string>;
  onClose(): void;
}

/** Confirms the deletion of a location, floor or desk, and shows why the server refuses it. */
export function DeleteDialog({
  recordId,
  name,
  deletion,
  onClose,
  ...dialogProps
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function closeDialog(): void {
    setRefusalMessage(undefined);
    onClose();
  }

  function reportDeletion(): void {
    closeDialog();
    showToast('success', t('adminLocations.deleted', { name }));
  }

  function confirmDeletion(): void {
    deletion.mutate(recordId, {
      onSuccess: reportDeletion,
      // Retry after a lost response finds the record already deleted.
      onRefusal: error =>
        error.code === 'notFound' ? reportDeletion() : setRefusalMessage(getErrorMessage(error)),
    });
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      icon={Trash}
      title={t('adminLocations.deleteTitle', { name })}
      isLoading={deletion.isPending}
      isDisabled={!isOnline || refusalMessage !== undefined}
      onConfirm={confirmDeletion}
      onClose={closeDialog}
    >
      {refusalMessage !== undefined && <Notice tone="danger" message={refusalMessage} />}
    </ConfirmDialog>
  );
}
