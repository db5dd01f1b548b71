import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_IDEA_LENGTH } from '../../config/stories';
import AppText from '../../ui/components/AppText';
import Field from '../../ui/components/Field';
import IconButton from '../../ui/components/IconButton';
import { spacing } from '../../ui/stylesheets/theme';
import { countIdeaCharacters, validateIdea } from '../../utils/ideas';

const MAX_INPUT_HEIGHT = 180;
// At the default text size.
const MIN_INPUT_HEIGHT = 84;

const formatNumber = number => number.toLocaleString('en-US');

/** The idea's text with its length and the microphone. It has no `maxLength`, which would cut a paste. */
const IdeaField = ({
  value,
  error,
  isReadOnly,
  canRecord,
  isRecorderStarting,
  onChangeText,
  onRecord,
}) => {
  const { fontScale } = useWindowDimensions();
  const minHeight = Math.min(MAX_INPUT_HEIGHT, MIN_INPUT_HEIGHT * fontScale);
  const characterCount = countIdeaCharacters(value);
  const isTooLong = characterCount > MAX_IDEA_LENGTH;
  return (
    <Field
      label="Story idea"
      isLabelHidden
      placeholder="Type or say any idea, big or small"
      value={value}
      error={isTooLong ? validateIdea(value) : error}
      multiline
      autoCapitalize="sentences"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      readOnly={isReadOnly}
      inputStyle={[styles.input, { minHeight }]}
      onChangeText={onChangeText}
      footer={
        <View style={styles.footer}>
          <AppText
            aria-label={`${characterCount} of ${MAX_IDEA_LENGTH} characters`}
            variant="small"
            color={isTooLong ? 'danger' : 'textSecondary'}
            style={styles.counter}
          >
            {formatNumber(characterCount)} / {formatNumber(MAX_IDEA_LENGTH)}
          </AppText>
          <IconButton
            icon="mic"
            label="Say your idea"
            variant="accent"
            size={52}
            isDisabled={!canRecord}
            isLoading={isRecorderStarting}
            onPress={() => {
              Keyboard.dismiss();
              onRecord();
            }}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingBottom: 0, fontSize: 18 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingBottom: 10,
  },
  counter: { flexShrink: 1, marginBottom: spacing.xs },
});

export default IdeaField;
