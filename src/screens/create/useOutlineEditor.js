import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStoryDraft } from '../../hooks/useStoryDraft';
import {
  createBlankCharacter,
  getCharacterErrorKey,
  isCharacterBlank,
  validateOutline,
} from '../../utils/outlines';

const removeBlankCharacters = outline => ({
  ...outline,
  characters: outline.characters.filter(
    character => !isCharacterBlank(character),
  ),
});

/**
 * Edits the draft's outline. `editingId` is `title`, `setting`, a character's id or null, and
 * `errors` maps error keys to wording.
 */
export const useOutlineEditor = () => {
  const { draft, updateDraft } = useStoryDraft();
  // A copy, so that the screen keeps its content while it closes after the draft is cleared.
  const [outline, setOutline] = useState(() =>
    removeBlankCharacters(draft.outline),
  );
  const [editingId, setEditingId] = useState(null);
  const [errors, setErrors] = useState({});
  const [removal, setRemoval] = useState(null);

  useEffect(() => {
    updateDraft({ outline, pageCount: outline.pageCount });
  }, [outline, updateDraft]);

  const applyChanges = changes =>
    setOutline(current => ({ ...current, ...changes }));

  const applyEdit = (changes, errorKey) => {
    applyChanges({ ...changes, isEdited: true });
    setErrors(({ [errorKey]: _resolved, ...otherErrors }) => otherErrors);
  };

  const startEditing = id => {
    setOutline(removeBlankCharacters);
    setEditingId(id);
  };

  const finishEditing = () => {
    Keyboard.dismiss();
    startEditing(null);
    setErrors({
      ...errors,
      ...validateOutline(removeBlankCharacters(outline)),
    });
  };

  const addCharacter = () => {
    const character = createBlankCharacter();
    const { characters } = removeBlankCharacters(outline);
    applyChanges({ characters: [...characters, character] });
    setEditingId(character.id);
    setRemoval(null);
  };

  const removeCharacter = character => {
    setRemoval({ character, index: outline.characters.indexOf(character) });
    applyEdit({
      characters: outline.characters.filter(other => other !== character),
    });
  };

  const undoRemoval = () => {
    const characters = [...outline.characters];
    characters.splice(removal.index, 0, removal.character);
    applyEdit({ characters });
    setRemoval(null);
  };

  const changeCharacter = (character, fieldName, text) =>
    applyEdit(
      {
        characters: outline.characters.map(other =>
          other.id === character.id ? { ...other, [fieldName]: text } : other,
        ),
      },
      getCharacterErrorKey(character, fieldName),
    );

  const replaceOutline = nextOutline => {
    applyChanges(nextOutline);
    setErrors({});
    setRemoval(null);
  };

  return {
    outline,
    editingId,
    errors,
    removedCharacter: removal?.character,
    setErrors,
    applyChanges,
    replaceOutline,
    startEditing,
    finishEditing,
    changeText: (fieldName, text) =>
      applyEdit({ [fieldName]: text }, fieldName),
    addCharacter,
    changeCharacter,
    removeCharacter,
    undoRemoval,
  };
};
