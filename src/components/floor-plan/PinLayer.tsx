import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import {
  PIN_RADIUS_RATIO,
  PIN_STROKE_RATIO,
  pinStyles,
  type PinVariant,
} from '../../themes/pin-styles';
import { getPinDiameter } from '../../utils/pin-geometry';
import { buildPinShape, buildPinsPath } from '../../utils/pin-paths';
import type { Point } from '../../utils/plan-geometry';
import type { PlanProjection } from './floor-plan-types';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const DIMMED_OPACITY = 0.22;
const MIN_GLYPH_DIAMETER = 10;

export interface PinGroup {
  variant: PinVariant;
  isDimmed: boolean;
  points: Point[];
}

interface PinLayerProps extends PinGroup {
  projection: PlanProjection;
  testID: string;
}

/** Every pin of one appearance, as one path. */
export function PinLayer({
  variant,
  isDimmed,
  points,
  projection: { layout, transform, pinSpacing },
  testID,
}: PinLayerProps): ReactElement {
  const { fill, stroke, glyph } = pinStyles[variant];
  const opacity = isDimmed ? DIMMED_OPACITY : 1;

  const pathProps = useAnimatedProps(() => {
    const diameter = getPinDiameter(transform.get().scale, pinSpacing);
    const visibleGlyph = diameter >= MIN_GLYPH_DIAMETER ? glyph : undefined;
    const shape = buildPinShape(diameter * PIN_RADIUS_RATIO, visibleGlyph);
    return {
      d: buildPinsPath(points, shape, transform.get(), layout),
      strokeWidth: diameter * PIN_STROKE_RATIO,
    };
  });

  return (
    <AnimatedPath
      testID={testID}
      fill={fill}
      fillOpacity={opacity}
      stroke={stroke}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
      animatedProps={pathProps}
    />
  );
}
