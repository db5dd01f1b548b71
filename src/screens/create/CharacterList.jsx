import { StyleSheet } from 'react-native';
import { MAX_CHARACTER_COUNT } from '../../config/stories';
import { useCast } from '../../hooks/useCast';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Notice from '../../ui/components/Notice';
import Section from '../../ui/components/Section';
import { getCharacterErrorKey } from '../../utils/outlines';
import CharacterFields from './CharacterFields';
import CharacterRow from './CharacterRow';

/** The characters of the outline in `editor`, each editable in its row. */
const CharacterList = ({ editor, isDisabled }) => {
  const { data: cast } = useCast();
  const { outline, editingId, errors, removedCharacter } = editor;

  const renderCharacter = character => {
    const nameError = errors[getCharacterErrorKey(character, 'name')];
    const descriptionError =
      errors[getCharacterErrorKey(character, 'description')];
    return character.id === editingId ? (
      <CharacterFields
        key={character.id}
        character={character}
        nameError={nameError}
        descriptionError={descriptionError}
        onChange={(fieldName, text) =>
          editor.changeCharacter(character, fieldName, text)
        }
        onDone={editor.finishEditing}
      />
    ) : (
      <CharacterRow
        key={character.id}
        character={character}
        member={cast?.find(({ id }) => id === character.castId)}
        error={nameError ?? descriptionError}
        isDisabled={isDisabled}
        onEdit={() => editor.startEditing(character.id)}
        onRemove={() => editor.removeCharacter(character)}
      />
    );
  };

  return (
    <Section label="Characters">
      <ListCard>
        {outline.characters.map(renderCharacter)}
        {outline.characters.length < MAX_CHARACTER_COUNT && (
          <ListRow
            icon="add-circle"
            title="Add a character"
            color="accent"
            isDisabled={isDisabled}
            style={styles.addRow}
            onPress={editor.addCharacter}
          />
        )}
      </ListCard>
      {removedCharacter && (
        <Notice
          icon="person-remove"
          message={`${removedCharacter.name.trim() || 'That character'} is out of this story.`}
          action={{ label: 'Undo', isDisabled, onPress: editor.undoRemoval }}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  addRow: { minHeight: 48, gap: 23, paddingLeft: 11 },
});

export default CharacterList;
