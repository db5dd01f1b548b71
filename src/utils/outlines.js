import { createUuid } from './random';
import { validateName } from './validation';

/**
 * The server's Outline with the parent's edits. Each character has a device-only `id`, and
 * `ideaKey` identifies the idea from which it was written.
 * @typedef {import('../services/api/schema').components['schemas']['Outline']
 *   & {ideaKey: string, isEdited: boolean}} EditableOutline
 */

/** @returns {EditableOutline} */
export const createEditableOutline = (proposal, ideaKey) => ({
  ...proposal,
  characters: proposal.characters.map(character => ({
    ...character,
    id: createUuid(),
  })),
  ideaKey,
  isEdited: false,
});

export const createBlankCharacter = () => ({
  id: createUuid(),
  name: '',
  description: '',
});

export const isCharacterBlank = ({ key, castId, name, description }) =>
  !key && !castId && name.trim() === '' && description.trim() === '';

export const getCreditCost = ({ lengthOptions, pageCount }) =>
  lengthOptions.find(option => option.pageCount === pageCount).creditCost;

/** Returns the longest allowed length that `creditBalance` covers, or undefined. */
export const findAffordableLength = ({ lengthOptions }, creditBalance) =>
  lengthOptions.filter(option => option.creditCost <= creditBalance).at(-1);

/** Returns the key of a character's field in an errors object. The others are `title` and `setting`. */
export const getCharacterErrorKey = (character, fieldName) =>
  `${character.id}.${fieldName}`;

const buildErrors = entries =>
  Object.fromEntries(entries.filter(([, message]) => message));

/** Returns the wording of each problem with `outline`, by error key. */
export const validateOutline = ({ title, setting, characters }) =>
  buildErrors([
    ['title', title.trim() === '' && 'Enter a title.'],
    ...characters.map(character => [
      getCharacterErrorKey(character, 'name'),
      validateName(character.name),
    ]),
    ['setting', setting.trim() === '' && 'Say where the story happens.'],
  ]);

/** Converts the `fields` of the server's refusal of `outline` to wording by error key. */
export const getRefusedFieldErrors = ({ fields = {} }, { characters }) =>
  buildErrors([
    ['title', fields.title && "Let's try a different title"],
    ...characters.flatMap((character, index) =>
      ['name', 'description'].map(fieldName => [
        getCharacterErrorKey(character, fieldName),
        fields[`characters.${index}.${fieldName}`] &&
          `Let's try a different ${fieldName}`,
      ]),
    ),
    ['setting', fields.setting && "Let's try a different setting"],
  ]);

export const buildBookRequest = outline => ({
  requestId: outline.requestId,
  title: outline.title.trim(),
  setting: outline.setting.trim(),
  pageCount: outline.pageCount,
  characters: outline.characters.map(({ key, castId, name, description }) => ({
    key,
    castId,
    name: name.trim(),
    description: description.trim(),
  })),
});
