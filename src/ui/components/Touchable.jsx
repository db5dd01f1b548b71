import { useRef, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import { motion } from '../stylesheets/theme';

const DOUBLE_TAP_INTERVAL_MS = 350;
const FEEDBACK_DURATION_MS = 90;
const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control: press feedback and a double-tap guard.
 * `isRepeatable` disables the guard, for steppers and toggles.
 */
const Touchable = ({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  role = 'button',
  style,
  ...pressableProps
}) => {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));
  const lastPressTime = useRef(0);

  const animateFeedback = toValue =>
    Animated.timing(pressProgress, {
      toValue,
      duration: FEEDBACK_DURATION_MS,
      useNativeDriver: true,
    }).start();

  const interpolateFeedback = pressedValue =>
    pressProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, pressedValue],
    });

  const handlePress = () => {
    const elapsedMs = Math.abs(Date.now() - lastPressTime.current);
    if (isRepeatable || elapsedMs >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTime.current = Date.now();
      onPress?.();
    }
  };

  const scale = interpolateFeedback(isMotionReduced ? 1 : motion.pressScale);
  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => animateFeedback(1)}
      onPressOut={() => animateFeedback(0)}
      style={[
        style,
        {
          opacity: interpolateFeedback(PRESSED_OPACITY),
          transform: [{ scale }],
        },
      ]}
      {...pressableProps}
    />
  );
};

export default Touchable;
