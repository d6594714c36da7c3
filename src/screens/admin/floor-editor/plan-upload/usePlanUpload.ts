import { useState } from 'react';
import { useLocationMutation } from '../../../../hooks/useAdminLocations';
import { t } from '../../../../i18n/i18n';
import type { FilePicker, PickedFile } from '../../../../platform/platform';
import { usePlatform } from '../../../../platform/platform-context';
import { getErrorMessage } from '../../../../services/http/error-messages';
import { uploadPlan } from '../../../../services/locations/admin-locations-api';
import type { Schema } from '../../../../types/api';

const MAX_PLAN_BYTES = 25 * 1024 * 1024;

export interface PlanUpload {
  isUploading: boolean;
  /** From 0 to 1. At 1 the server is still converting the file. */
  sentFraction: number;
  errorMessage?: string;
  pickAndUpload(pickerMethod: keyof FilePicker): Promise<void>;
  clearError(): void;
}

export function usePlanUpload(
  floorId: string,
  onUploaded?: (floor: Schema<'Floor'>) => void,
): PlanUpload {
  const platform = usePlatform();
  const [sentFraction, setSentFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const upload = useLocationMutation((file: PickedFile) => {
    setSentFraction(0);
    return uploadPlan(floorId, file, setSentFraction);
  });
  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));
  const clearError = (): void => setErrorMessage(undefined);

  function uploadFile(file: PickedFile): void {
    if (file.sizeBytes > MAX_PLAN_BYTES) {
      setErrorMessage(t('errors.payloadTooLarge'));
      return;
    }
    clearError();
    upload.mutate(file, { onSuccess: onUploaded, onRefusal: showError });
  }

  async function pickAndUpload(pickerMethod: keyof FilePicker): Promise<void> {
    try {
      const file = await platform.filePicker[pickerMethod]();
      if (file) {
        uploadFile(file);
      }
    } catch (error) {
      platform.reportError(error);
      showError(error);
    }
  }

  return { isUploading: upload.isPending, sentFraction, errorMessage, pickAndUpload, clearError };
}
