import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../app/contexts/ReducedMotionContext';
import { motion } from '../ui/stylesheets/theme';

/** Returns an animated value that starts at 0 and eases to 1 while `isVisible`, and back to 0. */
export const useTransitionProgress = isVisible => {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const duration = isVisible ? motion.durationMs : motion.exitDurationMs;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, isVisible, progress]);

  return progress;
};
