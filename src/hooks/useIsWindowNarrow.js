import { useWindowDimensions } from 'react-native';

/** Returns whether the window is under `minWidth` points wide, relative to the text size. */
export const useIsWindowNarrow = minWidth => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};
