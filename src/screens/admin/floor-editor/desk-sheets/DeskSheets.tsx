import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { SwitchRow } from '../../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { Sheet } from '../../../../components/sheets/Sheet';
import { useDeleteDesk } from '../../../../hooks/useAdminDesks';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { spacing } from '../../../../themes/dimensions';
import type { Schema } from '../../../../types/api';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { DeleteDialog } from '../../locations/DeleteDialog';
import { DeskCodeSheet } from '../qr-labels/DeskCodeSheet';
import type { DeskEditorState } from '../useDeskEditor';
import { AmenityPicker } from './AmenityPicker';
import { DeskLabelField } from './DeskLabelField';
import { DisableDeskDialog } from './DisableDeskDialog';
import { useDeskDisabling } from './useDeskDisabling';

interface DeskSheetsProps {
  isOpen: boolean;
  floor: Schema<'Floor'>;
  desk: EditorDesk;
  editor: DeskEditorState;
  onClose(): void;
}

/** The selected desk's tray, and the sheets that it leads to. */
export function DeskSheets({
  isOpen,
  floor,
  desk,
  editor,
  onClose,
}: DeskSheetsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const disabling = useDeskDisabling(editor);
  const deleteDesk = useDeleteDesk(floor.id);
  const [sheet, setSheet] = useState<'tray' | 'code' | 'delete'>('tray');
  const showTray = (): void => setSheet('tray');
  const isSaved = desk.qrToken !== undefined;

  return (
    <>
      <Sheet
        isOpen={isOpen && sheet === 'tray' && !disabling.confirmation}
        isModal={false}
        onClose={onClose}
      >
        <DeskLabelField key={desk.id} desk={desk} editor={editor} />
        <ListGroup>
          <SwitchRow
            title={t('floorEditor.desk.enabled')}
            isOn={desk.enabled}
            isDisabled={!isOnline || !isSaved || disabling.isCounting}
            onChange={isEnabled => disabling.setDeskEnabled(desk, isEnabled)}
          />
        </ListGroup>
        <AmenityPicker
          amenities={desk.amenities}
          isDisabled={!isOnline}
          onChange={amenities => editor.updateDesk(desk.id, { amenities })}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={QrCode}
            label={t('floorEditor.desk.code')}
            isLoading={!isSaved}
            onPress={() => setSheet('code')}
            style={styles.button}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            isDisabled={!isOnline}
            onPress={() => setSheet('delete')}
            style={styles.button}
          />
        </View>
      </Sheet>
      <DisableDeskDialog disabling={disabling} />
      <DeskCodeSheet
        isOpen={sheet === 'code'}
        floor={floor}
        desk={desk}
        deskCount={editor.desks.length}
        onClose={showTray}
      />
      <DeleteDialog
        isOpen={sheet === 'delete'}
        recordId={desk.id}
        name={t('common.deskName', { label: desk.label })}
        description={t('floorEditor.desk.deleteDescription')}
        confirmLabel={t('floorEditor.desk.delete')}
        deletion={deleteDesk}
        onClose={showTray}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
