import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import layout from '../stylesheets/layout';
import { colors, spacing } from '../stylesheets/theme';
import Background from './Background';
import FormScrollView from './FormScrollView';

// In a shorter window a fixed footer would leave too little room, so it scrolls with the content.
const MIN_HEIGHT_FOR_FIXED_FOOTER = 480;

/**
 * The frame of a screen: background, safe areas, a fixed `topBar`, scrolling content and a
 * `footer` that stays above the keyboard. With `isScrollable` false, `children` get the whole
 * width and the bottom edge, for a list that scrolls itself.
 */
const Screen = ({
  topBar,
  footer,
  children,
  background = <Background />,
  isScrollable = true,
  contentStyle,
  scrollRef,
}) => {
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_FIXED_FOOTER);
  const hasFixedFooter = Boolean(footer) && !(isScrollable && isWindowShort);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };
  return (
    <View style={styles.screen}>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasFixedFooter ? -insets.bottom : 0}
        style={[
          layout.fill,
          {
            paddingTop: insets.top + spacing.sm,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {topBar && <View style={[layout.column, styles.topBar]}>{topBar}</View>}
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={[
              layout.column,
              styles.content,
              contentStyle,
              !hasFixedFooter && bottomPadding,
            ]}
          >
            {children}
            {footer && !hasFixedFooter && (
              <View style={[styles.footer, styles.scrollingFooter]}>
                {footer}
              </View>
            )}
          </FormScrollView>
        ) : (
          <View style={[layout.fill, contentStyle]}>{children}</View>
        )}
        {hasFixedFooter && (
          <View style={[layout.column, styles.footer, bottomPadding]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.backgroundTop,
  },
  topBar: { paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  scrollingFooter: { marginTop: 'auto' },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});

export default Screen;
