import { useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresentation } from '../../app/contexts/SheetStackContext';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import layout from '../stylesheets/layout';
import { colors, radii, sizes, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';

// In a shorter window the title and the footer scroll too, or the keyboard would hide the content.
const MIN_HEIGHT_FOR_FIXED_PARTS = 600;

const SheetPanel = ({ isOpen, title, onClose, children, footer }) => {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_FIXED_PARTS);
  const progress = useTransitionProgress(isOpen);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height * 0.6, 0],
  });
  const header = (
    <View style={[layout.row, styles.header]}>
      <AppText role="heading" variant="heading" style={layout.fill}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        label="Dismiss"
        variant="plain"
        onPress={onClose}
      />
    </View>
  );
  const actions = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <View style={[layout.fill, !isOpen && styles.closing]}>
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <Pressable
          aria-hidden
          focusable={false}
          style={layout.fill}
          onPress={onClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: insets.bottom + spacing.md },
            { opacity: progress, transform: [{ translateY }] },
          ]}
        >
          {!isWindowShort && header}
          <FormScrollView alwaysBounceVertical={false}>
            {isWindowShort && header}
            <View style={styles.content}>{children}</View>
            {isWindowShort && actions}
          </FormScrollView>
          {!isWindowShort && actions}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

/**
 * A bottom sheet with scrolling `children` and a `footer` that stays above the keyboard.
 * The backdrop, the Dismiss button and Android's Back call `onClose`.
 */
const Sheet = ({ isVisible, onClose, title, children, footer }) => {
  const { isPresented, isOpen } = useSheetPresentation(isVisible);

  // Owners usually clear their data on close, so the exit animation shows the last content.
  const [lastContent, setLastContent] = useState(null);
  useEffect(() => {
    if (isVisible) {
      setLastContent({ title, children, footer });
    }
  }, [isVisible, title, children, footer]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <SheetPanel
        isOpen={isOpen}
        onClose={onClose}
        {...(isVisible ? { title, children, footer } : lastContent)}
      />
    </Modal>
  );
};

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
  },
  header: {
    paddingTop: spacing.xl,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
});

export default Sheet;
