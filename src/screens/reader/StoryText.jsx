import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import AppText from '../../ui/components/AppText';
import { typography } from '../../ui/stylesheets/theme';

const MAX_FONT_SCALE = 2;
const MAX_HEIGHT_SHARE = 0.16;
const MIN_LINE_COUNT = 2;
const WORD_GAP_EM = 0.27;

/** The story's type size and visible line count for a window. */
const getTextMetrics = ({ width, height, fontScale }) => {
  const shortSide = Math.min(width, height);
  const sizeRatio = Math.min(1.35, Math.max(0.82, shortSide / 390));
  const fontSize = Math.round(typography.story.fontSize * sizeRatio);
  const lineHeight = Math.round(typography.story.lineHeight * sizeRatio);
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const scaledLineHeight = lineHeight * scale;
  return {
    font: { fontSize, lineHeight },
    wordGap: fontSize * scale * WORD_GAP_EM,
    scaledLineHeight,
    lineCount: Math.max(
      MIN_LINE_COUNT,
      Math.floor((height * MAX_HEIGHT_SHARE) / scaledLineHeight),
    ),
  };
};

/**
 * A page's text in a band of a few lines, with the word at `wordIndex` highlighted. The band
 * follows that word, and can be scrolled by hand while `isScrollable`.
 */
const StoryText = ({ text, wordIndex, isHighlighted, isScrollable }) => {
  const isMotionReduced = useReducedMotion();
  const { font, wordGap, scaledLineHeight, lineCount } = getTextMetrics(
    useWindowDimensions(),
  );
  const scrollRef = useRef(null);
  const wordOffsets = useRef([]);
  // A taller band keeps the previous line in view.
  const leadingHeight = lineCount > MIN_LINE_COUNT ? scaledLineHeight : 0;

  useEffect(() => {
    if (isScrollable) {
      scrollRef.current.flashScrollIndicators();
    } else {
      const y = Math.max(
        0,
        (wordOffsets.current[wordIndex] ?? 0) - leadingHeight,
      );
      scrollRef.current.scrollTo({ y, animated: !isMotionReduced });
    }
  }, [isMotionReduced, isScrollable, leadingHeight, wordIndex]);

  const handleWordLayout = (index, { y }) => {
    wordOffsets.current[index] = y;
    // Rotating lays the words out again.
    if (index === wordIndex) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, y - leadingHeight),
        animated: false,
      });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      testID="story-text"
      scrollEnabled={isScrollable}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      showsVerticalScrollIndicator={isScrollable}
      style={[
        styles.band,
        !isScrollable && styles.untouchable,
        { maxHeight: lineCount * scaledLineHeight },
      ]}
    >
      {/* Each word is its own view, because a nested Text reports no position. */}
      <View
        accessible
        aria-label={text}
        style={[styles.words, { columnGap: wordGap }]}
      >
        {text
          .trim()
          .split(/\s+/)
          .map((word, index) => (
            <AppText
              key={index}
              variant="story"
              color={isHighlighted && index === wordIndex ? 'accent' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              onLayout={event =>
                handleWordLayout(index, event.nativeEvent.layout)
              }
              style={font}
            >
              {word}
            </AppText>
          ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  band: { flexGrow: 0 },
  untouchable: { pointerEvents: 'none' },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export default StoryText;
