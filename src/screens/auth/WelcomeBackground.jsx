import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import welcomeLandscapeImage from '../../assets/welcomeLandscape.jpg';
import welcomePortraitImage from '../../assets/welcomePortrait.jpg';

// The height of the sign-in form at the default text size, which covers the rest of the window.
const FORM_HEIGHT = 270;
const MAX_PORTRAIT_ASPECT_RATIO = 1.15;

const WelcomeBackground = () => {
  const { width, height } = useWindowDimensions();
  const imageHeight = Math.max(height - FORM_HEIGHT, height / 2);
  const isPortrait = width / imageHeight <= MAX_PORTRAIT_ASPECT_RATIO;
  return (
    <Image
      aria-hidden
      source={isPortrait ? welcomePortraitImage : welcomeLandscapeImage}
      style={[styles.image, { width, height: imageHeight }]}
    />
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0 },
});

export default WelcomeBackground;
