import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PinLayer, type PinGroup } from './PinLayer';
import type { PlanPin, PlanProjection } from './floor-plan-types';

interface PinLayersProps {
  pins: PlanPin[];
  projection: PlanProjection;
}

/**
 * Draws all pins in one untransformed, viewport-sized `Svg`. Android rasterises an `Svg` at its
 * layout size, so a scaled one would blur, and a view per pin is too slow on a large floor.
 */
export const PinLayers = memo(function PinLayers({
  pins,
  projection,
}: PinLayersProps): ReactElement {
  return (
    <Svg {...projection.layout.viewport} style={StyleSheet.absoluteFill}>
      {[...groupPins(pins)].map(([key, group]) => (
        <PinLayer key={key} testID={`pins-${key}`} projection={projection} {...group} />
      ))}
    </Svg>
  );
});

function groupPins(pins: PlanPin[]): Map<string, PinGroup> {
  const groups = new Map<string, PinGroup>();
  for (const { x, y, variant, isDimmed = false } of pins) {
    const key = isDimmed ? `${variant}-dimmed` : variant;
    const group = groups.get(key) ?? { variant, isDimmed, points: [] };
    group.points.push({ x, y });
    groups.set(key, group);
  }
  return groups;
}
