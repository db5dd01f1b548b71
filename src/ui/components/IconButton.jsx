import { ActivityIndicator, StyleSheet } from 'react-native';
import layout from '../stylesheets/layout';
import { colors, radii, shadows, sizes } from '../stylesheets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const OUTLINE = { borderColor: colors.controlBorder, borderWidth: 1 };

const VARIANTS = {
  glass: {
    color: 'text',
    fill: { ...OUTLINE, backgroundColor: colors.control },
  },
  overlay: {
    color: 'text',
    fill: { ...OUTLINE, backgroundColor: colors.overlay },
  },
  accent: {
    color: 'textOnLight',
    fill: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  },
  light: { color: 'textOnLight', fill: { backgroundColor: colors.light } },
  plain: { color: 'textSecondary' },
};

/** A round button. `label` is its accessible name; `variant` is a key of `VARIANTS`. */
const IconButton = ({
  icon,
  label,
  variant = 'glass',
  size = sizes.touchTarget,
  color = VARIANTS[variant].color,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    aria-busy={isLoading}
    isDisabled={isDisabled || isLoading}
    style={[
      layout.centered,
      styles.button,
      isDisabled ? styles.disabled : VARIANTS[variant].fill,
      { width: size, height: size },
      style,
    ]}
    {...touchableProps}
  >
    {isLoading ? (
      <ActivityIndicator aria-hidden color={colors[color]} />
    ) : (
      <Icon
        name={icon}
        size={size / 2}
        color={isDisabled ? 'textDisabled' : color}
      />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  disabled: { borderColor: colors.cardBorder, borderWidth: 1 },
});

export default IconButton;
