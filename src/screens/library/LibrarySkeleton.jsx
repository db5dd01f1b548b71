import { StyleSheet, View } from 'react-native';
import Skeleton from '../../ui/components/Skeleton';
import { spacing } from '../../ui/stylesheets/theme';
import { COVER_ASPECT_RATIO } from './CoverFrame';
import { GRID_GAP, useGridLayout } from './useGridLayout';

/** One row of placeholder tiles. */
const LibrarySkeleton = () => {
  const { columnCount, tileWidth } = useGridLayout();
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton
            width={tileWidth}
            height={tileWidth / COVER_ASPECT_RATIO}
            radius={14}
          />
          <Skeleton width={tileWidth * 0.85} height={16} />
          <Skeleton width={tileWidth * 0.4} height={12} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP },
  tile: { gap: spacing.sm },
});

export default LibrarySkeleton;
