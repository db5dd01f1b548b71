import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Card from '../../ui/components/Card';
import ErrorText from '../../ui/components/ErrorText';
import Field from '../../ui/components/Field';
import Icon from '../../ui/components/Icon';
import Touchable from '../../ui/components/Touchable';
import layout from '../../ui/stylesheets/layout';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
} from '../../ui/stylesheets/theme';

const LONG_HEADING_LENGTH = 40;

/**
 * Text with a pencil that turns into its field while `isEditing`. It is a card, or with
 * `isHeading` large text under its label, for use in a row. Other props go to the `Field`.
 */
const EditableText = ({
  label,
  value,
  error,
  isHeading = false,
  isEditing,
  isDisabled,
  onEdit,
  onDone,
  ...fieldProps
}) => {
  const maxFontSizeMultiplier = isHeading ? 1.5 : 2;
  if (isEditing) {
    return (
      <Field
        label={label}
        isLabelHidden={!isHeading}
        value={value}
        error={error}
        autoFocus
        multiline
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={isHeading && layout.fill}
        inputStyle={isHeading && styles.heading}
        onSubmitEditing={onDone}
        {...fieldProps}
      />
    );
  }
  const Container = isHeading ? Touchable : Card;
  return (
    <View style={[styles.container, isHeading && layout.fill]}>
      <Container
        aria-label={`Edit ${label.toLowerCase()}, ${value}`}
        isDisabled={isDisabled}
        style={[
          layout.row,
          isHeading ? styles.headingRow : styles.card,
          Boolean(error) && styles.invalid,
        ]}
        onPress={onEdit}
      >
        <View style={[layout.fill, styles.text]}>
          {isHeading && (
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
          )}
          <AppText
            variant={isHeading ? 'subheading' : 'body'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={
              isHeading && value.length < LONG_HEADING_LENGTH && styles.heading
            }
          >
            {value}
          </AppText>
        </View>
        <Icon name="pencil" size={18} color="textSecondary" />
      </Container>
      <ErrorText message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { paddingVertical: spacing.md, borderRadius: radii.input },
  invalid: { borderColor: colors.danger },
  headingRow: { minHeight: sizes.touchTarget, gap: spacing.sm },
  text: { gap: spacing.xs },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 27 },
});

export default EditableText;
