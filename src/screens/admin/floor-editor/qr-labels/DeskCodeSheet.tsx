import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { ConfirmDialog } from '../../../../components/sheets/ConfirmDialog';
import { Sheet } from '../../../../components/sheets/Sheet';
import { useReplaceQrToken } from '../../../../hooks/useAdminDesks';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useShareDeskQrLabel, useShareFloorQrLabels } from '../../../../hooks/useQrLabels';
import type { Schema } from '../../../../types/api';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { QrLabel } from './QrLabel';
import { UnprintableNamesNotice } from './UnprintableNamesNotice';

interface DeskCodeSheetProps {
  isOpen: boolean;
  floor: Schema<'Floor'>;
  desk: EditorDesk;
  deskCount: number;
  onClose(): void;
}

export function DeskCodeSheet({
  isOpen,
  floor,
  desk,
  deskCount,
  onClose,
}: DeskCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareDeskLabel = useShareDeskQrLabel();
  const shareFloorLabels = useShareFloorQrLabels();
  const replaceQrToken = useReplaceQrToken(floor.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirming}
        title={t('floorEditor.code.title')}
        subtitle={t('floorEditor.code.subtitle')}
        onClose={onClose}
      >
        <UnprintableNamesNotice floorId={floor.id} />
        {desk.qrToken !== undefined && <QrLabel deskLabel={desk.label} qrToken={desk.qrToken} />}
        <Button
          icon={Share}
          label={t('floorEditor.code.share')}
          isDisabled={!isOnline}
          isLoading={shareDeskLabel.isPending}
          onPress={() => shareDeskLabel.mutate(desk)}
        />
        {deskCount > 1 && (
          <Button
            variant="secondary"
            icon={Printer}
            label={t('floorEditor.code.printAll', { deskCount })}
            isDisabled={!isOnline}
            isLoading={shareFloorLabels.isPending}
            onPress={() => shareFloorLabels.mutate(floor)}
          />
        )}
        <Button
          variant="link"
          size="small"
          label={t('floorEditor.code.replace')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        icon={RefreshCw}
        tone="warning"
        title={t('floorEditor.code.replaceTitle', { label: desk.label })}
        description={t('floorEditor.code.replaceDescription')}
        confirmLabel={t('floorEditor.code.replaceConfirm')}
        isDisabled={!isOnline}
        isLoading={replaceQrToken.isPending}
        onConfirm={() => replaceQrToken.mutate(desk.id, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </>
  );
}
