import {
  ActivityIndicator,
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import layout from '../../ui/stylesheets/layout';
import { colors, spacing } from '../../ui/stylesheets/theme';
import FadingView from './FadingView';
import PageProgress, { PAGE_PROGRESS_HEIGHT } from './PageProgress';
import Shade from './Shade';
import StoryText from './StoryText';
import TransportControls, { TRANSPORT_SIZE } from './TransportControls';
import { useReaderInsets } from './useReaderInsets';

const GAP = spacing.lg;
const LANDSCAPE_GAP = spacing.xl;
const MAX_PORTRAIT_WIDTH = 680;

// How far the text moves into the space that the faded controls leave.
const PORTRAIT_SHIFT = { x: 0, y: TRANSPORT_SIZE.height + GAP };
const LANDSCAPE_SHIFT = {
  x: (TRANSPORT_SIZE.width + LANDSCAPE_GAP) / 2,
  y: PAGE_PROGRESS_HEIGHT + spacing.md,
};

const PageNote = ({ leading, text }) => (
  <View style={[layout.centered, styles.note]}>
    {leading}
    <AppText variant="small" color="textSecondary" style={styles.noteText}>
      {text}
    </AppText>
  </View>
);

/** The lower band: the page's text, then the progress and the transport controls. */
const StoryPanel = ({ page, playback, areControlsShown, onControl }) => {
  const { pageIndex, pageCount, phase, wordIndex, isRunning } = playback;
  const { width, height } = useWindowDimensions();
  const { side, bottom } = useReaderInsets();
  const isLandscape = width > height;
  const shift = isLandscape ? LANDSCAPE_SHIFT : PORTRAIT_SHIFT;
  const fadeProgress = useTransitionProgress(!areControlsShown);
  const interpolateShift = distance =>
    fadeProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [0, distance],
    });
  const isSilent = phase === 'silent' || page?.audioUri === null;

  return (
    <Animated.View
      style={[
        styles.panel,
        { paddingHorizontal: side, paddingBottom: bottom },
        { transform: [{ translateY: interpolateShift(shift.y) }] },
      ]}
    >
      <Shade />
      <View
        style={[
          styles.passThrough,
          isLandscape ? styles.landscape : styles.portrait,
        ]}
      >
        <Animated.View
          style={[
            styles.passThrough,
            isLandscape ? styles.landscapeText : styles.portraitText,
            { transform: [{ translateX: interpolateShift(shift.x) }] },
          ]}
        >
          {isSilent && (
            <PageNote
              leading={
                <Icon name="volume-mute" size={16} color="textSecondary" />
              }
              text="No narration here. Read this page together."
            />
          )}
          {page ? (
            <StoryText
              key={`${pageIndex}-${width}`}
              text={page.text}
              wordIndex={wordIndex}
              isHighlighted={phase === 'narrating'}
              isScrollable={!isRunning || isSilent}
            />
          ) : (
            <PageNote
              leading={<ActivityIndicator color={colors.accent} />}
              text="Getting this page…"
            />
          )}
          <FadingView isShown={areControlsShown}>
            <PageProgress pageIndex={pageIndex} pageCount={pageCount} />
          </FadingView>
        </Animated.View>
        <FadingView isShown={areControlsShown}>
          <TransportControls
            isRunning={isRunning}
            isFirstPage={pageIndex === 0}
            onControl={onControl}
          />
        </FadingView>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  portrait: {
    width: '100%',
    maxWidth: MAX_PORTRAIT_WIDTH,
    alignSelf: 'center',
    gap: GAP,
  },
  portraitText: { gap: GAP },
  landscape: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: LANDSCAPE_GAP,
  },
  landscapeText: { flex: 1, gap: spacing.md },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});

export default StoryPanel;
