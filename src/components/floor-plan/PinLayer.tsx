import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import {
  PIN_RADIUS_RATIO,
  PIN_STROKE_RATIO,
  pinStyles,
  type PinVariant,
} from '../../themes/pin-styles';
import { getPinDiameter } from '../../utils/pin-geometry';
import { buildDiscShape, buildGlyphShape, buildPinsPath, EMPTY_PATH } from '../../utils/pin-paths';
import type { Point } from '../../utils/plan-geometry';
import type { PlanProjection } from './floor-plan-types';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const DIMMED_OPACITY = 0.22;
const MIN_GLYPH_DIAMETER = 11;

export interface PinGroup {
  variant: PinVariant;
  isDimmed: boolean;
  points: Point[];
}

interface PinLayerProps extends PinGroup {
  projection: PlanProjection;
  testID: string;
}

/** Every pin of one appearance, as one path of discs and one of glyphs. */
export function PinLayer({
  variant,
  isDimmed,
  points,
  projection: { layout, transform, pinSpacing },
  testID,
}: PinLayerProps): ReactElement {
  const { fill, stroke, glyph } = pinStyles[variant];
  const opacity = isDimmed ? DIMMED_OPACITY : 1;

  const discProps = useAnimatedProps(() => {
    const diameter = getPinDiameter(transform.get().scale, pinSpacing);
    const shape = buildDiscShape(diameter * PIN_RADIUS_RATIO);
    const strokeWidth = diameter * PIN_STROKE_RATIO;
    return { d: buildPinsPath(points, shape, transform.get(), layout), strokeWidth };
  });

  const glyphProps = useAnimatedProps(() => {
    const diameter = getPinDiameter(transform.get().scale, pinSpacing);
    const strokeWidth = diameter * PIN_STROKE_RATIO;
    if (!glyph || diameter < MIN_GLYPH_DIAMETER) {
      return { d: EMPTY_PATH, strokeWidth };
    }
    const shape = buildGlyphShape(glyph, diameter * PIN_RADIUS_RATIO);
    return { d: buildPinsPath(points, shape, transform.get(), layout), strokeWidth };
  });

  // `opacity` on a group would cost Android an extra bitmap per frame.
  return (
    <G
      stroke={stroke}
      strokeLinecap="round"
      strokeLinejoin="round"
      fillOpacity={opacity}
      strokeOpacity={opacity}
    >
      <AnimatedPath testID={testID} fill={fill} animatedProps={discProps} />
      <AnimatedPath fill="none" animatedProps={glyphProps} />
    </G>
  );
}
