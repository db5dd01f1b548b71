import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import AppText from '../../ui/components/AppText';
import layout from '../../ui/stylesheets/layout';
import { colors, motion, radii, spacing } from '../../ui/stylesheets/theme';
import AnimatedCover from './AnimatedCover';

const describeProgress = ({ status, pagesDone, pageCount, heroName }) =>
  ({
    queued: 'Sharpening our quill…',
    generating: `Illustrating page ${Math.min(pagesDone + 1, pageCount)} of ${pageCount}`,
    ready: `Ready for ${heroName}`,
  })[status];

const ProgressBar = ({ fraction, color }) => {
  const isMotionReduced = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    Animated.timing(scaleX, {
      toValue: fraction,
      duration: isMotionReduced ? 0 : motion.durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [fraction, isMotionReduced, scaleX]);

  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: colors[color], transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
};

/** The cover, title and page progress of a queued, generating or ready `book`. */
const BookProgress = ({ book }) => {
  const isRow = useIsPhoneLandscape();
  const isReady = book.status === 'ready';
  const message = describeProgress(book);
  useAnnouncement(isReady && message);

  return (
    <View style={[layout.centered, styles.container, isRow && styles.row]}>
      <AnimatedCover book={book} isAnimating={!isReady} />
      <View style={[styles.details, isRow ? layout.fill : styles.belowCover]}>
        <AppText role="heading" variant="heading" isCentered>
          {book.title}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={message}
          aria-valuemin={0}
          aria-valuemax={book.pageCount}
          aria-valuenow={book.pagesDone}
          style={styles.progress}
        >
          <ProgressBar
            // The extra step keeps a sliver visible before the first page is done.
            fraction={(book.pagesDone + 0.25) / (book.pageCount + 0.25)}
            color={isReady ? 'success' : 'accent'}
          />
          <AppText color={isReady ? 'success' : 'textSecondary'} isCentered>
            {message}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.lg },
  row: { flexDirection: 'row' },
  details: { alignItems: 'center', gap: spacing.lg },
  belowCover: { alignSelf: 'stretch' },
  progress: { width: '86%', gap: spacing.md },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.cardBorder,
  },
  bar: { flex: 1, borderRadius: radii.pill, transformOrigin: 'left' },
});

export default BookProgress;
