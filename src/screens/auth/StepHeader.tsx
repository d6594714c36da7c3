import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';

const STEP_NUMBERS = [1, 2, 3];
const SEGMENT_HEIGHT = 6;

interface StepHeaderProps {
  stepNumber: number;
  onDismiss?(): void;
}

/** The header and progress bar of a registration step. */
export function StepHeader({ stepNumber, onDismiss }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <ScreenHeader
        title={t('account.registration.step', { stepNumber, stepCount: STEP_NUMBERS.length })}
        onDismiss={onDismiss}
      />
      <View style={styles.segments}>
        {STEP_NUMBERS.map(number => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  segments: {
    flexDirection: 'row',
    gap: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
}));
