import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {
    color: 'textOnLight',
    fill: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  },
  secondary: {
    color: 'text',
    fill: {
      backgroundColor: colors.control,
      borderColor: colors.controlBorder,
      borderWidth: 1,
    },
  },
  light: { color: 'textOnLight', fill: { backgroundColor: colors.light } },
  danger: { color: 'textOnDanger', fill: { backgroundColor: colors.danger } },
  plain: { color: 'text' },
  link: { color: 'accent' },
};

const getTextVariant = (variant, isSmall) => {
  if (isSmall || variant === 'link') {
    return 'smallStrong';
  }
  return variant === 'plain' ? 'action' : 'subheading';
};

/** A pill button. `variant` is a key of `VARIANTS`. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const { fill, color: enabledColor } = VARIANTS[variant];
  const color = isDisabled ? 'textDisabled' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        fill && (isSmall ? styles.small : styles.regular),
        fill && (isDisabled ? styles.disabled : fill),
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 21} color={color} />
      )}
      {Boolean(label) && (
        <AppText
          variant={getTextVariant(variant, isSmall)}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  small: { paddingHorizontal: spacing.lg },
  disabled: { backgroundColor: colors.cardBorder },
  label: { flexShrink: 1 },
});

export default Button;
