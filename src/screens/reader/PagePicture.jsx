import { memo, useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

const DRIFT_SCALE = 1.045;
const DRIFT_DURATION_MS = 24000;
const PORTRAIT_HEIGHT_RATIO = 2337 / 1080;
// The share of a portrait picture's excess height that is cropped from the sky.
const TOP_CROP_SHARE = 0.55;

/** A page's picture, filling the screen. It zooms in slowly while `isDrifting`. */
const PagePicture = ({ page, isCurrent, isDrifting }) => {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isDrifting) {
      return undefined;
    }
    const drift = Animated.timing(scale, {
      toValue: DRIFT_SCALE,
      duration: DRIFT_DURATION_MS,
      easing: Easing.out(Easing.sin),
      useNativeDriver: true,
    });
    drift.start();
    return () => drift.stop();
  }, [isDrifting, scale]);

  const excessHeight = isLandscape
    ? 0
    : Math.max(0, width * PORTRAIT_HEIGHT_RATIO - height);
  const crop = {
    top: -excessHeight * TOP_CROP_SHARE,
    bottom: -excessHeight * (1 - TOP_CROP_SHARE),
  };

  // The current page keeps its other orientation decoded, so rotating shows no blank frame.
  const renderImage = (uri, isShown) =>
    (isShown || isCurrent) && (
      <Image
        source={{ uri }}
        fadeDuration={0}
        resizeMode="cover"
        style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
      />
    );

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[StyleSheet.absoluteFill, crop, { transform: [{ scale }] }]}
      >
        {renderImage(page.portraitUri, !isLandscape)}
        {renderImage(page.landscapeUri, isLandscape)}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
});

export default memo(PagePicture);
