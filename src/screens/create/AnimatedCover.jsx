import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import { useServices } from '../../app/contexts/ServicesContext';
import quillAnimation from '../../assets/quillAnimation.json';
import layout from '../../ui/stylesheets/layout';
import { colors, shadows, spacing } from '../../ui/stylesheets/theme';
import BookCover from '../library/BookCover';
import { COVER_ASPECT_RATIO } from '../library/CoverFrame';

const MAX_SIZE = 480;
const MIN_SIZE = 168;
// The height that the top bar, title, progress and footer need at the default text size.
const RESERVED_HEIGHT = 370;
// The animation is square, and is drawn around a centred cover of this relative width.
const COVER_WIDTH_RATIO = 0.58;
const LINE_COUNT = 7;

const LoosePage = ({ width, style }) => (
  <View style={[styles.page, { width }, style]}>
    {Array.from({ length: LINE_COUNT }, (_, index) => (
      <View key={index} style={styles.line} />
    ))}
  </View>
);

/** The cover of `book` on loose pages. While `isAnimating`, the quill leaves its moon to write. */
const AnimatedCover = ({ book, isAnimating }) => {
  const { Lottie } = useServices().views;
  const { width, height, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isPlaying = isAnimating && isFocused && !isMotionReduced;
  const size = Math.min(
    MAX_SIZE,
    width - 2 * spacing.xl,
    Math.max(MIN_SIZE, height - RESERVED_HEIGHT * fontScale),
  );
  const coverWidth = size * COVER_WIDTH_RATIO;
  const pageWidth = coverWidth * 0.9;

  return (
    <View aria-hidden style={[layout.centered, { width: size, height: size }]}>
      <LoosePage width={pageWidth} style={styles.leftPage} />
      <LoosePage width={pageWidth} style={styles.rightPage} />
      <BookCover book={book} style={{ width: coverWidth }} />
      <Lottie
        // `autoPlay` only starts an animation, so a new view is needed to show the first frame.
        key={String(isPlaying)}
        testID="quill-animation"
        source={quillAnimation}
        autoPlay={isPlaying}
        loop
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    aspectRatio: COVER_ASPECT_RATIO,
    justifyContent: 'space-evenly',
    padding: spacing.md,
    borderRadius: 10,
    boxShadow: shadows.raised,
  },
  leftPage: {
    backgroundColor: colors.paper,
    transform: [{ translateX: '-15%' }, { translateY: 8 }, { rotate: '-9deg' }],
  },
  rightPage: {
    backgroundColor: colors.textSecondary,
    transform: [{ translateX: '15%' }, { translateY: 8 }, { rotate: '8deg' }],
  },
  line: { height: 4, borderRadius: 2, backgroundColor: colors.lavender },
});

export default AnimatedCover;
