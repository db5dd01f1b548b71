import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import { colors, radii } from '../stylesheets/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
const Skeleton = ({ width, height, radius = radii.card, style }) => {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([createFade(0.45), createFade(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, opacity, borderRadius: radius },
        { backgroundColor: colors.cardBorder },
        style,
      ]}
    />
  );
};

export default Skeleton;
