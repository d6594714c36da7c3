import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Typography } from '../../../../components/typography/Typography';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { radius, spacing } from '../../../../themes/dimensions';
import { createThemedStyles } from '../../../../themes/theme';
import { MAX_ROW_DESK_COUNT, MIN_ROW_DESK_COUNT } from '../../../../utils/desk-rows';
import type { RowDraft } from '../useRowDraft';

// Fits two digits, so that the buttons stay under the thumb as the count grows.
const COUNT_WIDTH = 62;

interface RowControlsProps {
  row: RowDraft;
}

export function RowControls({ row }: RowControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <>
      <IconButton
        variant="filled"
        icon={X}
        accessibilityLabel={t('floorEditor.row.cancel')}
        onPress={row.clearEndpoints}
      />
      <View style={styles.stepper}>
        <IconButton
          variant="filled"
          icon={Minus}
          accessibilityLabel={t('floorEditor.row.decrease')}
          isDisabled={row.deskCount === MIN_ROW_DESK_COUNT}
          onPress={() => row.setDeskCount(row.deskCount - 1)}
        />
        <Typography variant="labelStrong" align="center" style={styles.count}>
          {t('common.deskCount', { count: row.deskCount })}
        </Typography>
        <IconButton
          variant="filled"
          icon={Plus}
          accessibilityLabel={t('floorEditor.row.increase')}
          isDisabled={row.deskCount === MAX_ROW_DESK_COUNT}
          onPress={() => row.setDeskCount(row.deskCount + 1)}
        />
      </View>
      <Button
        size="small"
        label={t('floorEditor.row.confirm')}
        isDisabled={!isOnline}
        onPress={row.confirmRow}
        style={styles.confirmButton}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inputFill,
  },
  count: { minWidth: COUNT_WIDTH },
  confirmButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
