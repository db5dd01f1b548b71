/**
 * @typedef {object} PlaybackState
 * @property {number} pageCount
 * @property {number} pageIndex
 * @property {'narrating' | 'silent' | 'waiting' | 'ended'} phase `silent`: the page has no
 *   playable audio. `waiting`: its narration is over. `ended`: the book is.
 * @property {number} wordIndex The word being read, or -1 before the first.
 * @property {boolean} isPaused
 * @property {boolean} isAutoTurnOn
 */

/** @returns {PlaybackState} */
export const createPlaybackState = ({ pageCount, pageIndex }) => ({
  pageCount,
  pageIndex,
  phase: 'narrating',
  wordIndex: -1,
  isPaused: false,
  isAutoTurnOn: true,
});

/** Whether the story is moving forward without a tap. */
export const isPlaybackRunning = ({ phase, isPaused, isAutoTurnOn }) =>
  !isPaused && phase !== 'ended' && (phase === 'narrating' || isAutoTurnOn);

const openPage = (state, pageIndex) =>
  pageIndex >= state.pageCount
    ? { ...state, phase: 'ended' }
    : { ...state, pageIndex, phase: 'narrating', wordIndex: -1 };

const resumePlayback = state => {
  const resumedState = { ...state, isPaused: false };
  // With auto-turn off, a finished page has nothing left to play.
  return isPlaybackRunning(resumedState)
    ? resumedState
    : openPage(resumedState, state.pageIndex + 1);
};

/** Applies an event from the audio player, unless its page is no longer being narrated. */
const updateNarration = (state, { pageIndex }, changes) =>
  state.phase === 'narrating' && state.pageIndex === pageIndex
    ? { ...state, ...changes }
    : state;

export const reducePlayback = (state, action) => {
  switch (action.type) {
    case 'play':
      return resumePlayback(state);
    case 'pause':
      return { ...state, isPaused: true };
    case 'toggleAutoTurn':
      return { ...state, isAutoTurnOn: !state.isAutoTurnOn };
    case 'showNextPage':
      return openPage(state, state.pageIndex + 1);
    case 'showPreviousPage':
      return state.pageIndex > 0 ? openPage(state, state.pageIndex - 1) : state;
    case 'selectPage':
      return action.pageIndex === state.pageIndex
        ? state
        : openPage(state, action.pageIndex);
    case 'restart':
      return openPage({ ...state, isPaused: false }, 0);
    case 'wordReached':
      return updateNarration(state, action, { wordIndex: action.wordIndex });
    case 'narrationEnded':
      return updateNarration(state, action, { phase: 'waiting' });
    case 'narrationUnavailable':
      return updateNarration(state, action, { phase: 'silent' });
    default:
      throw new Error(`Unknown playback action type=${action.type}`);
  }
};
