import { StyleSheet, View } from 'react-native';
import IconButton from '../../ui/components/IconButton';
import layout from '../../ui/stylesheets/layout';
import { spacing } from '../../ui/stylesheets/theme';

const SKIP_BUTTON_SIZE = 52;
const PLAY_BUTTON_SIZE = 64;
const GAP = spacing.lg;

export const TRANSPORT_SIZE = {
  width: 2 * (SKIP_BUTTON_SIZE + GAP) + PLAY_BUTTON_SIZE,
  height: PLAY_BUTTON_SIZE,
};

/** Previous, play or pause, and next. `onControl` receives a playback action type. */
const TransportControls = ({ isRunning, isFirstPage, onControl }) => (
  <View style={[layout.centered, styles.row]}>
    <IconButton
      icon="play-skip-back"
      label="Previous page"
      size={SKIP_BUTTON_SIZE}
      isDisabled={isFirstPage}
      isRepeatable
      onPress={() => onControl('showPreviousPage')}
    />
    <IconButton
      icon={isRunning ? 'pause' : 'play'}
      label={isRunning ? 'Pause' : 'Play'}
      variant="accent"
      size={PLAY_BUTTON_SIZE}
      isRepeatable
      onPress={() => onControl(isRunning ? 'pause' : 'play')}
    />
    <IconButton
      icon="play-skip-forward"
      label="Next page"
      size={SKIP_BUTTON_SIZE}
      isRepeatable
      onPress={() => onControl('showNextPage')}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, pointerEvents: 'box-none' },
});

export default TransportControls;
