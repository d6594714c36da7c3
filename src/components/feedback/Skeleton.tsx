import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';

const MIN_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

export function Skeleton({ style }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radius.badge, backgroundColor: colors.border },
}));
