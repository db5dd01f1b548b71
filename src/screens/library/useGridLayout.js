import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/stylesheets/theme';

const MIN_TILE_WIDTH = 160;
// In a short window, tiles are narrower so that one row fits with its titles.
const TILE_WIDTH_PER_WINDOW_HEIGHT = 0.32;
// Above this text scale, a long word no longer fits half of a phone's width.
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export const GRID_MARGIN = spacing.xl;
export const GRID_GAP = spacing.lg;

/** The number and width of the Library's columns, for the window and the text size. */
export const useGridLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowWidth =
    width - insets.left - insets.right - 2 * GRID_MARGIN + GRID_GAP;
  const minTileWidth =
    Math.min(MIN_TILE_WIDTH, height * TILE_WIDTH_PER_WINDOW_HEIGHT) *
    Math.max(1, fontScale);
  const columnCount = Math.max(
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2,
    Math.floor(rowWidth / (minTileWidth + GRID_GAP)),
  );
  return { columnCount, tileWidth: rowWidth / columnCount - GRID_GAP };
};
