import { StyleSheet } from 'react-native';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import { colors, spacing } from '../../ui/stylesheets/theme';
import FadingView from './FadingView';
import { useReaderInsets } from './useReaderInsets';

const TopControls = ({
  isShown,
  isAutoTurnOn,
  isDimmed,
  onClose,
  onToggleAutoTurn,
  onToggleDim,
}) => {
  const { top, side } = useReaderInsets();
  return (
    <FadingView
      isShown={isShown}
      style={[styles.bar, { top, left: side, right: side }]}
    >
      <IconButton
        icon="close"
        label="Close"
        variant="overlay"
        style={styles.close}
        onPress={onClose}
      />
      <Chip
        role="switch"
        label="Auto-turn"
        icon={isAutoTurnOn ? 'checkmark-circle' : 'ellipse-outline'}
        isSelected={isAutoTurnOn}
        style={[styles.autoTurn, !isAutoTurnOn && styles.unselected]}
        onPress={onToggleAutoTurn}
      />
      <IconButton
        role="switch"
        aria-checked={isDimmed}
        icon="moon"
        label="Sleep dim"
        variant={isDimmed ? 'light' : 'overlay'}
        isRepeatable
        onPress={onToggleDim}
      />
    </FadingView>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  close: { marginRight: 'auto' },
  autoTurn: { flexShrink: 1 },
  unselected: { backgroundColor: colors.overlay },
});

export default TopControls;
