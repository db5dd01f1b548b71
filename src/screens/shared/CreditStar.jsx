import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import layout from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

const MAX_SIZE = 240;

/** A glowing star that holds `creditCount` and grows in when it mounts. */
const CreditStar = ({ creditCount }) => {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height * 0.32));
  const progress = useTransitionProgress(true);
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.5, 1],
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.container,
        { width: size, height: size },
        { opacity: progress, transform: [{ scale }] },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="creditStarGlow">
            <Stop offset={0.2} stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill="url(#creditStarGlow)" />
        <Path
          d="M50 18l10 18.2 20.4 3.9-14.2 15.2 2.6 20.6L50 67l-18.8 8.9 2.6-20.6-14.2-15.2 20.4-3.9Z"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={7}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <AppText
          variant="display"
          color="textOnLight"
          allowFontScaling={false}
          style={{ fontSize: size * 0.21 }}
        >
          {creditCount}
        </AppText>
      </View>
      <Icon name="sparkles" size={size * 0.13} style={styles.upperSparkles} />
      <Icon
        name="sparkles"
        size={size * 0.09}
        color="success"
        style={styles.lowerSparkles}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  upperSparkles: { position: 'absolute', top: '12%', left: '8%' },
  lowerSparkles: { position: 'absolute', right: '6%', bottom: '20%' },
});

export default CreditStar;
