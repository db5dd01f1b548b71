import { StyleSheet } from 'react-native';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import { colors, spacing } from '../../ui/stylesheets/theme';
import FadingView from './FadingView';
import { useReaderInsets } from './useReaderInsets';

// In points at the default text size. Below it, the label needs the icon's space.
const MIN_WIDTH_FOR_ICON = 200;

const TopControls = ({
  isShown,
  isAutoTurnOn,
  isDimmed,
  onClose,
  onToggleAutoTurn,
  onToggleDim,
}) => {
  const { top, side } = useReaderInsets();
  const isNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_ICON);
  const autoTurnIcon = isAutoTurnOn ? 'checkmark-circle' : 'ellipse-outline';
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
        icon={isNarrow ? null : autoTurnIcon}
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
