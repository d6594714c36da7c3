import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../themes/colors';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { MAX_SCALE, MIN_SCALE, type PlanLayout } from '../../utils/plan-geometry';
import { IconButton } from '../buttons/IconButton';

export const ZOOM_CONTROLS_THICKNESS = sizes.touchTarget + 2 * spacing.xs;
export const ZOOM_CONTROLS_LENGTH = 3 * sizes.touchTarget + 2 * spacing.sm;
const ZOOM_STEP = 1.75;

interface ZoomControlsProps {
  direction: PlanLayout['controlsDirection'];
  scale: number;
  onZoom(factor: number): void;
}

export function ZoomControls({ direction, scale, onZoom }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const isZoomedOut = scale <= MIN_SCALE;

  return (
    <View style={[styles.controls, { flexDirection: direction }, !isZoomedOut && styles.raised]}>
      <IconButton
        variant="filled"
        icon={Plus}
        accessibilityLabel={t('floorPlan.zoomIn')}
        isDisabled={scale >= MAX_SCALE}
        onPress={() => onZoom(ZOOM_STEP)}
      />
      <IconButton
        variant="filled"
        icon={Minus}
        accessibilityLabel={t('floorPlan.zoomOut')}
        isDisabled={isZoomedOut}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="filled"
        icon={Maximize}
        accessibilityLabel={t('floorPlan.resetZoom')}
        isDisabled={isZoomedOut}
        onPress={() => onZoom(MIN_SCALE / MAX_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: lightColors.inputFill,
  },
  raised: { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.24)' },
});
