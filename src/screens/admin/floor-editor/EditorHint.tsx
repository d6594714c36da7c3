import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { RowDraft } from './useRowDraft';

interface EditorHintProps {
  row: RowDraft;
}

export function EditorHint({ row: { step, previewPins } }: EditorHintProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const labels = {
    firstLabel: previewPins[0]?.label ?? '',
    lastLabel: previewPins.at(-1)?.label ?? '',
  };
  const hint = isOnline
    ? t(`floorEditor.hintsByRowStep.${step}`, labels)
    : t('floorEditor.offlineHint');
  const isAddingRows = step !== 'inactive';
  useAnnouncement(isAddingRows ? hint : undefined);

  return (
    <Typography
      variant={isAddingRows ? 'labelStrong' : 'detail'}
      color={isAddingRows ? 'info' : 'textMuted'}
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.hint}
    >
      {hint}
    </Typography>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
});
