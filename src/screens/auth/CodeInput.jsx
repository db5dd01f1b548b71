import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, spacing } from '../../ui/stylesheets/theme';
import { extractDigits } from '../../utils/validation';

export const CODE_LENGTH = 6;

/**
 * Six boxes under one transparent input, so that autofill and paste fill them all. The input has
 * no `maxLength`, which would cut a pasted "123 456" before its space is removed.
 */
const CodeInput = ({ value, onChange, isInvalid, isDimmed, ref }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, isDimmed && styles.dimmed]}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              layout.centered,
              styles.box,
              isFocused && index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="heading">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label="6-digit code"
        value={value}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor={colors.transparent}
        style={styles.input}
        onChangeText={text => onChange(extractDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  dimmed: { opacity: 0.55 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    borderRadius: radii.input - 2,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.transparent,
  },
});

export default CodeInput;
