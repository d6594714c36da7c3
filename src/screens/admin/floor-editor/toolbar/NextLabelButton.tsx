import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Typography } from '../../../../components/typography/Typography';
import { radius, sizes, spacing } from '../../../../themes/dimensions';
import { createThemedStyles } from '../../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../../themes/typography';
import type { DeskEditorState } from '../useDeskEditor';
import { NextLabelFormSheet } from './NextLabelFormSheet';

const MIN_BUTTON_WIDTH = 80;
const COMPACT_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface NextLabelButtonProps {
  editor: DeskEditorState;
}

export function NextLabelButton({ editor }: NextLabelButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function saveLabel(label: string): void {
    editor.setNextLabel(label);
    setIsFormOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('floorEditor.nextLabel.change', { label: editor.nextLabel })}
        onPress={() => setIsFormOpen(true)}
        style={styles.button}
      >
        <Typography {...COMPACT_TEXT} variant="tab" color="textMuted" align="center">
          {t('floorEditor.nextLabel.title')}
        </Typography>
        <Typography {...COMPACT_TEXT} variant="labelStrong" align="center">
          {editor.nextLabel}
        </Typography>
      </Touchable>
      <NextLabelFormSheet
        isOpen={isFormOpen}
        initialLabel={editor.nextLabel}
        desks={editor.desks}
        onSubmit={saveLabel}
        onClose={() => setIsFormOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inputFill,
  },
}));
