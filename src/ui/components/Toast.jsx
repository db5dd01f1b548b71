import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import layout from '../stylesheets/layout';
import { colors, shadows, spacing } from '../stylesheets/theme';
import Notice from './Notice';

/** A notice that floats at the top of the window and lets touches through. */
const Toast = ({ isVisible, message, tone }) => {
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(isVisible);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.xl, 0],
  });
  return (
    <Animated.View
      style={[
        layout.column,
        styles.toast,
        { top: insets.top + spacing.sm },
        { opacity: progress, transform: [{ translateY }] },
      ]}
    >
      <Notice message={message} tone={tone} style={styles.notice} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: { position: 'absolute', pointerEvents: 'none' },
  notice: { backgroundColor: colors.sheet, boxShadow: shadows.raised },
});

export default Toast;
