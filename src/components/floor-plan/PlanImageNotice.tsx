import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../themes/colors';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { Button } from '../buttons/Button';
import { Typography } from '../typography/Typography';

interface PlanImageNoticeProps {
  hasFailed: boolean;
  onRetry(): void;
}

export function PlanImageNotice({ hasFailed, onRetry }: PlanImageNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.notice}>
      <ImageOff size={sizes.iconSmall} color={lightColors.textMuted} />
      <Typography variant="caption" color="textMuted" style={styles.message}>
        {t(hasFailed ? 'floorPlan.imageFailed' : 'floorPlan.imageMissing')}
      </Typography>
      {hasFailed && (
        <Button
          variant="link"
          size="small"
          label={t('common.retry')}
          accessibilityLabel={t('floorPlan.reloadImage')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '58%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: lightColors.inputFill,
  },
  message: { flexShrink: 1 },
});
