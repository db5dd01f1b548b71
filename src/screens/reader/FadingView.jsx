import { Animated, StyleSheet } from 'react-native';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';

/** Fades `children`. While hidden they take no touches, and screen readers skip them. */
const FadingView = ({ isShown, style, children }) => {
  const opacity = useTransitionProgress(isShown);
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[style, isShown ? styles.shown : styles.hidden, { opacity }]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  shown: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none' },
});

export default FadingView;
