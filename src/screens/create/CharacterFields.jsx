import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '../../config/stories';
import Field from '../../ui/components/Field';
import { spacing } from '../../ui/stylesheets/theme';

/** A character's row while it is edited. `onChange` takes a field name and its text. */
const CharacterFields = ({
  character,
  nameError,
  descriptionError,
  onChange,
  onDone,
}) => {
  const descriptionInput = useRef(null);
  return (
    <View style={styles.fields}>
      <Field
        label="Character name"
        placeholder="Pip"
        value={character.name}
        error={nameError}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text => onChange('name', text)}
        onSubmitEditing={() => descriptionInput.current.focus()}
      />
      <Field
        ref={descriptionInput}
        label="Description"
        placeholder="A small, shy fox who loves pancakes"
        value={character.description}
        error={descriptionError}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={text => onChange('description', text)}
        onSubmitEditing={onDone}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingVertical: spacing.lg },
});

export default CharacterFields;
