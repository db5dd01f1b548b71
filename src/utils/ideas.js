import {
  MAX_IDEA_LENGTH,
  MAX_STORY_CAST_COUNT,
  MIN_IDEA_LENGTH,
  SUGGESTIONS_BY_AGE,
} from '../config/stories';
import { formatCount } from './format';

const ALL_SUGGESTIONS = SUGGESTIONS_BY_AGE.flatMap(({ ideas }) => ideas);

/** Counts code points, as the server does. */
export const countIdeaCharacters = text => Array.from(text.trim()).length;

/** Returns the wording of the problem with an idea, or null. */
export const validateIdea = text => {
  const characterCount = countIdeaCharacters(text);
  if (characterCount < MIN_IDEA_LENGTH) {
    return 'Type or say a few words, or pick an idea below.';
  }
  return characterCount > MAX_IDEA_LENGTH
    ? `That's ${formatCount(characterCount - MAX_IDEA_LENGTH, 'character')} too long. Please trim it a little.`
    : null;
};

export const getSuggestions = age =>
  SUGGESTIONS_BY_AGE.find(({ maxAge }) => age <= maxAge).ideas;

/** Returns `ideaText` with `addition` as its next sentence. */
export const appendToIdea = (ideaText, addition) => {
  const text = ideaText.trimEnd();
  if (text === '') {
    return addition;
  }
  return `${text}${/[.!?,;:…]$/.test(text) ? '' : '.'} ${addition}`;
};

/** A suggestion replaces an earlier suggestion, and is appended to the parent's own words. */
export const applySuggestion = (ideaText, suggestion) =>
  ALL_SUGGESTIONS.includes(ideaText.trim())
    ? suggestion
    : appendToIdea(ideaText, suggestion);

/**
 * Resolves the ids in `draft` against `cast`, which may have changed since they were stored and
 * must include a possible hero.
 */
export const resolveSelection = (draft, cast) => {
  const heroes = cast.filter(member => member.canBeHero);
  const hero = heroes.find(({ id }) => id === draft.childId) ?? heroes[0];
  const otherMembers = cast.filter(member => member !== hero);
  const companions = otherMembers
    .filter(({ id }) => draft.castIds.includes(id))
    .slice(0, MAX_STORY_CAST_COUNT - 1);
  const isPageCountAllowed =
    draft.pageCount >= hero.minPageCount &&
    draft.pageCount <= hero.maxPageCount;
  const pageCount = isPageCountAllowed
    ? draft.pageCount
    : hero.defaultPageCount;
  return { heroes, hero, otherMembers, companions, pageCount };
};

/** Returns a string that changes with everything from which an outline is written. */
export const buildIdeaKey = (ideaText, { hero, companions }) =>
  JSON.stringify([
    ideaText.trim(),
    [hero, ...companions].map(({ id, name, role, age, pronouns }) => [
      id,
      name,
      role,
      age,
      pronouns,
    ]),
  ]);
