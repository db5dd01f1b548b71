import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A compact pill. With `role` radio, checkbox or switch it is an option that turns white
 * while `isSelected`. `leading` takes a 32-point avatar.
 */
const Chip = ({
  label,
  icon,
  iconColor,
  leading,
  role = 'button',
  isSelected = false,
  hasCheckmark = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const isOption = role !== 'button';
  const enabledColor = isSelected ? 'textOnLight' : 'text';
  const color = isDisabled && !isSelected ? 'textDisabled' : enabledColor;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isOption ? isSelected : undefined}
      isDisabled={isDisabled}
      isRepeatable={isOption}
      style={[
        styles.chip,
        leading && styles.withLeading,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    >
      {leading}
      {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <AppText
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasCheckmark && (isSelected || role === 'checkbox') && (
        // A checkbox keeps its width, so that toggling it moves no other chip.
        <Icon name={isSelected ? 'checkmark' : 'add'} size={16} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  withLeading: { paddingLeft: 6 },
  selected: { backgroundColor: colors.light, borderColor: colors.light },
  label: { flexShrink: 1 },
});

export default Chip;
