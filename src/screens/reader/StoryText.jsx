import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import { typography } from '../../ui/stylesheets/theme';

const DESIGN_WIDTH = 390;
const MIN_SIZE_RATIO = 0.82;
const MAX_SIZE_RATIO = 1.35;
// Story text is already large: this is twice the body size, and leaves the picture visible.
const MAX_FONT_SCALE = 1.5;
const MAX_HEIGHT_SHARE = 0.16;
const MIN_LINE_COUNT = 2;
const WORD_GAP_EM = 0.27;

/** The story's type size and visible line count for a window. */
const getTextMetrics = ({ width, height, fontScale }) => {
  // A phone in landscape has little height, so its text is a step smaller.
  const referenceSize = Math.min(width, height * 0.9);
  const sizeRatio = Math.min(
    MAX_SIZE_RATIO,
    Math.max(MIN_SIZE_RATIO, referenceSize / DESIGN_WIDTH),
  );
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

  const maxHeight = lineCount * scaledLineHeight;
  const [textHeight, setTextHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isTextBelow = offsetY =>
    textHeight - offsetY - maxHeight > scaledLineHeight / 2;

  useEffect(() => {
    if (!isScrollable) {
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
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        testID="story-text"
        scrollEnabled={isScrollable}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(!isTextBelow(nativeEvent.contentOffset.y))
        }
        onContentSizeChange={(_, height) => setTextHeight(height)}
        style={[
          styles.band,
          !isScrollable && styles.untouchable,
          { maxHeight },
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
      {isScrollable && isTextBelow(0) && !isAtEnd && (
        <Icon
          name="chevron-down"
          size={16}
          color="textSecondary"
          style={styles.scrollHint}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none' },
  scrollHint: { position: 'absolute', bottom: -13, alignSelf: 'center' },
  band: { flexGrow: 0 },
  untouchable: { pointerEvents: 'none' },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export default StoryText;
