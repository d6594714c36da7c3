import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { getPinDiameter, MAX_PIN_DIAMETER } from '../../utils/pin-geometry';
import { convertToViewport, type Point } from '../../utils/plan-geometry';
import { PinIcon } from './PinIcon';
import type { PlanProjection } from './floor-plan-types';

const EXTRA_DIAMETER = 3;
const MIN_DIAMETER = 16;
const ICON_SIZE = MAX_PIN_DIAMETER + EXTRA_DIAMETER;
const ENTRY_SCALE = 0.5;
const ENTRY_SPRING = { duration: 260, dampingRatio: 0.55 };

interface SelectedPinProps {
  point: Point;
  /** Replaces `point` while the pin is dragged. */
  dragPoint?: SharedValue<Point>;
  projection: PlanProjection;
}

export function SelectedPin({
  point: { x, y },
  dragPoint,
  projection: { layout, transform, pinSpacing },
}: SelectedPinProps): ReactElement {
  const entryScale = useSharedValue(ENTRY_SCALE);
  useEffect(() => entryScale.set(withSpring(1, ENTRY_SPRING)), [entryScale]);

  const positionStyle = useAnimatedStyle(() => {
    const position = convertToViewport(dragPoint?.get() ?? { x, y }, transform.get(), layout.plan);
    const diameter = getPinDiameter(transform.get().scale, pinSpacing) + EXTRA_DIAMETER;
    const scale = (entryScale.get() * Math.max(diameter, MIN_DIAMETER)) / ICON_SIZE;
    return { transform: [{ translateX: position.x }, { translateY: position.y }, { scale }] };
  });

  return (
    <Animated.View testID="selected-pin" style={[styles.pin, positionStyle]}>
      <PinIcon variant="selected" size={ICON_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', top: -ICON_SIZE / 2, left: -ICON_SIZE / 2 },
});
