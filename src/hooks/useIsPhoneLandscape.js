import { useWindowDimensions } from 'react-native';

const MIN_TABLET_HEIGHT = 500;

/** Returns whether the window is wide and too short for a picture above its text and button. */
export const useIsPhoneLandscape = () => {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_TABLET_HEIGHT;
};
