import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getLabelFontSize, getLabelThreshold } from '../../utils/label-geometry';
import { getPinDiameter } from '../../utils/pin-geometry';
import { convertToViewport, isWithinBounds, type PlanTransform } from '../../utils/plan-geometry';
import { PinLabel } from './PinLabel';
import type { PlanPin, PlanProjection } from './floor-plan-types';

const OVERSCAN = 60;

interface PinLabelsProps {
  pins: PlanPin[];
  projection: PlanProjection;
  settledTransform: PlanTransform;
}

/** Labels the pins that were in view when the plan last stopped. A zoom hides them until it ends. */
export const PinLabels = memo(function PinLabels({
  pins,
  projection: { layout, transform, pinSpacing },
  settledTransform,
}: PinLabelsProps): ReactElement {
  const { plan, viewport } = layout;
  const settledScale = settledTransform.scale;
  const spacing = pinSpacing * settledScale;
  const isVisible = (pin: PlanPin): boolean =>
    isWithinBounds(convertToViewport(pin, settledTransform, plan), viewport, OVERSCAN);
  const labeledPins = spacing >= getLabelThreshold(pinSpacing) ? pins.filter(isVisible) : [];

  const panStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return {
      opacity: scale === settledScale ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, panStyle]}>
      {labeledPins.map(pin => (
        <PinLabel
          key={pin.id}
          label={pin.label}
          pinPosition={convertToViewport(pin, { scale: settledScale, x: 0, y: 0 }, plan)}
          pinDiameter={getPinDiameter(settledScale, pinSpacing)}
          maxWidth={spacing}
          fontSize={getLabelFontSize(spacing)}
        />
      ))}
    </Animated.View>
  );
});
