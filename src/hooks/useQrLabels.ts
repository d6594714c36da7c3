import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from '../i18n/i18n';
import type { SharedFile } from '../platform/platform';
import { usePlatform } from '../platform/platform-context';
import {
  downloadDeskQrLabel,
  downloadFloorQrLabels,
  fetchUnprintableNames,
} from '../services/locations/admin-desks-api';
import type { Schema } from '../types/api';
import type { EditorDesk } from '../utils/desk-edits';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export function useUnprintableNames(floorId: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['unprintableNames', floorId],
    queryFn: () => fetchUnprintableNames(floorId),
    gcTime: 0,
  });
}

export function useShareFloorQrLabels(): ApiMutation<void, Schema<'Floor'>> {
  const platform = usePlatform();

  return useApiMutation({
    mutationFn: async ({ id, name }) => {
      const content = await downloadFloorQrLabels(id);
      await platform.shareFile(
        buildPdfFile(t('floorEditor.code.floorFileName', { name }), content),
      );
    },
  });
}

export function useShareDeskQrLabel(): ApiMutation<void, EditorDesk> {
  const platform = usePlatform();

  return useApiMutation({
    mutationFn: async ({ id, label }) => {
      const content = await downloadDeskQrLabel(id);
      await platform.shareFile(
        buildPdfFile(t('floorEditor.code.deskFileName', { label }), content),
      );
    },
  });
}

function buildPdfFile(title: string, content: ArrayBuffer): SharedFile {
  const fileName = `${title.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}.pdf`;
  return { fileName, mimeType: 'application/pdf', content };
}
