import { useWindowDimensions } from 'react-native';

/** Returns whether the window is under `minHeight` points tall, relative to the text size. */
export const useIsWindowShort = minHeight => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
};
