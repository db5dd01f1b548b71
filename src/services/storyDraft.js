import { createEmitter } from '../utils/createEmitter';

const STORAGE_KEY = 'storyDraft';

/**
 * @typedef {object} StoryDraft
 * @property {string} ideaText
 * @property {string | null} childId Null selects the first possible hero.
 * @property {string[]} castIds The members who appear besides the hero.
 * @property {number | null} pageCount Null selects the hero's default.
 * @property {import('../utils/outlines').EditableOutline | null} outline
 */

/** @type {StoryDraft} */
const EMPTY_DRAFT = {
  ideaText: '',
  childId: null,
  castIds: [],
  pageCount: null,
  outline: null,
};

/** The story being prepared. Every change is stored, so it survives leaving and a restart. */
export const createStoryDraft = ({ keyValueStore }) => {
  const { subscribe, emit } = createEmitter();
  /** @type {StoryDraft | null} */
  let draft = null;

  return {
    subscribe,

    /** Returns null until `load` has finished. */
    getDraft: () => draft,

    load: async () => {
      const storedChanges = await keyValueStore
        .getItem(STORAGE_KEY)
        .then(JSON.parse)
        .catch(() => null);
      draft ??= { ...EMPTY_DRAFT, ...storedChanges };
      emit();
    },

    /** `changes` is a partial draft, or a function from the current draft to one. */
    update: changes => {
      // A response that arrives after sign-out must not store the previous account's text.
      if (!draft) {
        return;
      }
      draft = {
        ...draft,
        ...(typeof changes === 'function' ? changes(draft) : changes),
      };
      emit();
      // On a full disk the draft lasts until the app closes.
      keyValueStore.setItem(STORAGE_KEY, JSON.stringify(draft)).catch(() => {});
    },

    /** Drops the copy in memory. The session removes the stored one. */
    unload: () => {
      draft = null;
    },
  };
};
