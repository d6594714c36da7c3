import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';

const TICK_SIZE = 44;
const TICK_PATH = 'M4 12l5 5L20 6';
const TICK_PATH_LENGTH = 24;
const INITIAL_SCALE = 0.6;
const SCALE_SPRING = { duration: 400, dampingRatio: 0.55 };
const DRAW_DELAY_MS = 140;
const DRAW_DURATION_MS = 260;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Reanimated skips to the final frame when the phone is set to reduce motion. */
export function AnimatedTick(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scale = useSharedValue(INITIAL_SCALE);
  const hiddenLength = useSharedValue(TICK_PATH_LENGTH);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const pathProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));

  useEffect(() => {
    scale.set(withSpring(1, SCALE_SPRING));
    hiddenLength.set(withDelay(DRAW_DELAY_MS, withTiming(0, { duration: DRAW_DURATION_MS })));
  }, [hiddenLength, scale]);

  return (
    <Animated.View aria-hidden style={[styles.outerCircle, scaleStyle]}>
      <View style={styles.innerCircle}>
        <Svg width={TICK_SIZE} height={TICK_SIZE} viewBox="0 0 24 24">
          <AnimatedPath
            d={TICK_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={TICK_PATH_LENGTH}
            animatedProps={pathProps}
          />
        </Svg>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outerCircle: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  innerCircle: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
