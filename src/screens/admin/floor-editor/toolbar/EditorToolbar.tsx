import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { IconButton } from '../../../../components/buttons/IconButton';
import { useBottomInset } from '../../../../hooks/useBottomInset';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { spacing } from '../../../../themes/dimensions';
import type { DeskEditorState } from '../useDeskEditor';
import type { RowDraft } from '../useRowDraft';
import { DeskSearchButton } from './DeskSearchButton';
import { NextLabelButton } from './NextLabelButton';
import { RowControls } from './RowControls';

interface EditorToolbarProps {
  editor: DeskEditorState;
  row: RowDraft;
  onSelectDesk(deskId: string): void;
}

export function EditorToolbar({ editor, row, onSelectDesk }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const style = [styles.toolbar, { paddingBottom: useBottomInset() }];
  const isAddingRows = row.step !== 'inactive';

  if (row.step === 'ready') {
    return (
      <View style={style}>
        <RowControls row={row} />
      </View>
    );
  }
  return (
    <View style={style}>
      <IconButton
        variant="filled"
        icon={Undo2}
        accessibilityLabel={t('floorEditor.undo')}
        isDisabled={!isOnline || !editor.canUndo}
        onPress={editor.undoLastEdit}
      />
      {!isAddingRows && <DeskSearchButton desks={editor.desks} onSelect={onSelectDesk} />}
      <NextLabelButton editor={editor} />
      <Button
        variant={isAddingRows ? 'secondary' : 'primary'}
        size="small"
        label={t(isAddingRows ? 'common.done' : 'floorEditor.row.start')}
        isDisabled={!isOnline && !isAddingRows}
        onPress={() => row.setIsActive(!isAddingRows)}
        style={styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
