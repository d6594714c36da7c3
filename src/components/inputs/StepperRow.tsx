import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, sizes } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from '../lists/ListRow';
import { Typography } from '../typography/Typography';

const CIRCLE_SIZE = 32;
const CIRCLE_INSET = (sizes.touchTarget - CIRCLE_SIZE) / 2;
const VALUE_MIN_WIDTH = 64;

interface StepperRowProps {
  title: string;
  value: number;
  /** The values to step through, ascending. `value` need not be one of them. */
  steps: number[];
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  value,
  steps,
  formatValue,
  onChange,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const previousStep = steps.filter(step => step < value).at(-1);
  const nextStep = steps.find(step => step > value);

  const renderButton = (Icon: LucideIcon, label: string, step?: number): ReactElement => (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: formatValue(value) }}
      disabled={step === undefined}
      onPress={() => onChange(step ?? value)}
      style={[styles.button, step === undefined && styles.disabled]}
    >
      <View style={styles.circle}>
        <Icon size={sizes.iconSmall} color={colors.text} />
      </View>
    </Touchable>
  );

  return (
    <ListRow
      title={title}
      trailing={
        <View style={styles.stepper}>
          {renderButton(Minus, t('common.stepper.decrease', { title }), previousStep)}
          <Typography
            variant="label"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.value}
          >
            {formatValue(value)}
          </Typography>
          {renderButton(Plus, t('common.stepper.increase', { title }), nextStep)}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -CIRCLE_INSET },
  button: { padding: CIRCLE_INSET },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  disabled: { opacity: 0.35 },
  value: { minWidth: VALUE_MIN_WIDTH },
}));
