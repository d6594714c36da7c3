import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { IconButton } from '../../../../components/buttons/IconButton';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { ListRow } from '../../../../components/lists/ListRow';
import { Sheet } from '../../../../components/sheets/Sheet';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useShareFloorQrLabels } from '../../../../hooks/useQrLabels';
import type { Schema } from '../../../../types/api';
import { UnprintableNamesNotice } from './UnprintableNamesNotice';

const LABELS_PER_PAGE = 12;

interface PrintLabelsButtonProps {
  floor: Schema<'Floor'>;
  deskCount: number;
}

export function PrintLabelsButton({ floor, deskCount }: PrintLabelsButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareQrLabels = useShareFloorQrLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const pageCount = Math.ceil(deskCount / LABELS_PER_PAGE);

  return (
    <>
      <IconButton
        icon={Printer}
        accessibilityLabel={t('floorEditor.stickers.title')}
        isDisabled={!isOnline || deskCount === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('floorEditor.stickers.title')}
        subtitle={t('floorEditor.stickers.subtitle')}
        onClose={closeSheet}
        footer={
          <Button
            icon={Share}
            label={t('floorEditor.code.share')}
            isDisabled={!isOnline}
            isLoading={shareQrLabels.isPending}
            onPress={() => shareQrLabels.mutate(floor, { onSuccess: closeSheet })}
          />
        }
      >
        <UnprintableNamesNotice floorId={floor.id} />
        <ListGroup>
          <ListRow
            icon={QrCode}
            title={t('floorEditor.stickers.stickerCount', { count: deskCount })}
            value={t('floorEditor.stickers.stickerSize')}
          />
          <ListRow
            icon={FileText}
            title={t('floorEditor.stickers.pageCount', { count: pageCount })}
            value={t('floorEditor.stickers.pageSize')}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
