import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { lightColors } from '../../themes/colors';
import { PlanImage } from './PlanImage';
import { PlanScrim } from './PlanScrim';
import type { PlanProjection } from './floor-plan-types';

interface PlanBackgroundProps {
  imageUrl: string | null;
  projection: PlanProjection;
  onError(imageUrl: string): void;
}

export function PlanBackground({
  imageUrl,
  projection: { layout, transform },
  onError,
}: PlanBackgroundProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <Animated.View testID="plan-background" style={[styles.plan, layout.plan, transformStyle]}>
        {imageUrl !== null && (
          // By default the image is decoded at its 1× size, which blurs when zoomed.
          <PlanImage url={imageUrl} allowDownscaling={false} onError={() => onError(imageUrl)} />
        )}
      </Animated.View>
      <PlanScrim />
    </>
  );
}

const styles = StyleSheet.create({
  plan: { position: 'absolute', transformOrigin: 'left top', backgroundColor: lightColors.surface },
});
