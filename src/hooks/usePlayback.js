import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import {
  createPlaybackState,
  isPlaybackRunning,
  reducePlayback,
} from './playbackReducer';

const TURN_DELAYS_MS = { waiting: 1500, silent: 8000 };
// The platforms report no error when playback stops by itself.
const STALL_TIMEOUT_MS = 5000;
// After waiting this long for a page to download, the screen may sleep.
const PAGE_WAIT_TIMEOUT_MS = 120_000;

const findWordIndex = (wordTimings, positionMs) =>
  wordTimings.filter(({ startMs }) => startMs <= positionMs).length - 1;

/** Narrates `page` from `startWordIndex`, and returns the function that stops it. */
const startNarration = ({
  player,
  page,
  speed,
  startWordIndex,
  dispatchEvent,
}) => {
  let isStopped = false;
  let stallTimer;
  let lastPositionMs;
  let lastWordIndex = startWordIndex;

  const reportEvent = event => !isStopped && dispatchEvent(event);

  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => reportEvent({ type: 'narrationEnded' }),
      STALL_TIMEOUT_MS,
    );
  };

  const handleProgress = positionMs => {
    if (isStopped || positionMs === lastPositionMs) {
      return;
    }
    lastPositionMs = positionMs;
    restartStallTimer();
    const wordIndex = findWordIndex(page.wordTimings, positionMs);
    if (wordIndex > lastWordIndex) {
      lastWordIndex = wordIndex;
      reportEvent({ type: 'wordReached', wordIndex });
    }
  };

  restartStallTimer();
  player
    .play(page.audioUri, {
      speed,
      startMs: page.wordTimings[startWordIndex]?.startMs ?? 0,
      onProgress: handleProgress,
      onEnd: () => reportEvent({ type: 'narrationEnded' }),
      onInterrupt: () => reportEvent({ type: 'pause' }),
    })
    .catch(() => reportEvent({ type: 'narrationUnavailable' }));

  return () => {
    isStopped = true;
    clearTimeout(stallTimer);
    player.stop();
  };
};

/**
 * Plays a book: narrates the current page, then turns it. A page that is still downloading is
 * null in `pages`, and plays once it arrives. Playback pauses when `isVisible` turns false.
 * Returns the `PlaybackState`, `isRunning`, and `dispatch` for the actions of `reducePlayback`.
 */
export const usePlayback = ({ pages, initialPageIndex, speed, isVisible }) => {
  const { createAudioPlayer, keepAwake } = useServices();
  const [player] = useState(createAudioPlayer);
  const [state, dispatch] = useReducer(
    reducePlayback,
    { pageCount: pages.length, pageIndex: initialPageIndex },
    createPlaybackState,
  );
  const { pageIndex, phase } = state;
  const page = pages[pageIndex];
  const isRunning = isPlaybackRunning(state);
  const getWordIndex = useEffectEvent(() => state.wordIndex);

  useEffect(() => {
    if (!isVisible) {
      dispatch({ type: 'pause' });
    }
  }, [isVisible]);

  useEffect(() => {
    if (!isRunning || phase !== 'narrating' || !page) {
      return undefined;
    }
    const dispatchEvent = event => dispatch({ ...event, pageIndex });
    if (!page.audioUri) {
      dispatchEvent({ type: 'narrationUnavailable' });
      return undefined;
    }
    // Resuming repeats the interrupted word.
    return startNarration({
      player,
      page,
      speed,
      startWordIndex: getWordIndex(),
      dispatchEvent,
    });
  }, [isRunning, page, pageIndex, phase, player, speed]);

  useEffect(() => {
    if (!isRunning || phase === 'narrating') {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch({ type: 'showNextPage' }),
      TURN_DELAYS_MS[phase],
    );
    return () => clearTimeout(timer);
  }, [isRunning, pageIndex, phase]);

  // Sleeping pauses the story, so the screen also stays on while a page downloads.
  const hasPage = Boolean(page);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    keepAwake.activate();
    const timer = hasPage
      ? null
      : setTimeout(keepAwake.deactivate, PAGE_WAIT_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      keepAwake.deactivate();
    };
  }, [hasPage, isRunning, keepAwake]);

  return { ...state, isRunning, dispatch };
};
