import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../ui/stylesheets/theme';

export const PAGE_PROGRESS_HEIGHT = 4;

/** One segment per page, filled up to `pageIndex`. */
const PageProgress = ({ pageIndex, pageCount }) => (
  <View
    accessible
    role="progressbar"
    aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
    style={styles.row}
  >
    {Array.from({ length: pageCount }, (_, index) => (
      <View
        key={index}
        style={[styles.segment, index <= pageIndex && styles.filled]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: PAGE_PROGRESS_HEIGHT,
    borderRadius: PAGE_PROGRESS_HEIGHT / 2,
    backgroundColor: colors.controlBorder,
  },
  filled: { backgroundColor: colors.accent },
});

export default PageProgress;
