import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../stylesheets/theme';

// Large variants scale less, so that one word still fits a 320-point screen at 200% text size.
const MAX_FONT_SCALES = { display: 1.2, title: 1.3, heading: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** Text in a `typography` variant and a `colors` token. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color: colors[color] },
      isCentered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
