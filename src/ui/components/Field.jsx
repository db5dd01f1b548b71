import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import ErrorText from './ErrorText';
import Icon from './Icon';

/**
 * A labelled text input with its `error` below. `footer` renders inside the frame, under the
 * text. Other props, `ref` included, go to the `TextInput`.
 */
const Field = ({
  label,
  isLabelHidden = false,
  icon,
  error,
  footer,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={styles.inputRow}>
          {icon && (
            <Icon
              name={icon}
              size={20}
              color="textSecondary"
              style={styles.icon}
            />
          )}
          <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.lavender}
            selectionColor={colors.accent}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              icon && styles.inputAfterIcon,
              inputProps.multiline && styles.multiline,
              inputStyle,
            ]}
            {...inputProps}
          />
        </View>
        {footer}
      </View>
      <ErrorText message={error} />
    </View>
  );
};

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.md },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});

export default Field;
