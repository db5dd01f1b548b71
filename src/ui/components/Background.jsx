import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useServices } from '../../app/contexts/ServicesContext';
import { colors, gradients } from '../stylesheets/theme';

const STAR_COUNT = 36;
const STAR_FIELD_HEIGHT = 300;

// Multiples of irrational numbers spread the stars evenly, and identically on every screen.
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const depth = (index * Math.SQRT2) % 1;
  return {
    cx: `${(((index * index * Math.E + index * 0.618) % 1) * 100).toFixed(1)}%`,
    cy: 8 + depth ** 1.5 * (STAR_FIELD_HEIGHT - 16),
    r: 0.6 + (index % 3) * 0.3,
    opacity: 0.45 - depth * 0.3,
  };
});

/** The night-sky gradient with faint stars. It fills its parent. */
const Background = () => {
  const { Gradient } = useServices().views;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient {...gradients.background} style={StyleSheet.absoluteFill} />
      <View>
        <Svg width="100%" height={STAR_FIELD_HEIGHT}>
          {STARS.map(star => (
            <Circle key={star.cy} fill={colors.light} {...star} />
          ))}
        </Svg>
      </View>
    </View>
  );
};

export default memo(Background);
