import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.08;
// iOS reports an interruption as the end of the audio. An end this far beyond
// the last reported position is an interruption.
const INTERRUPTION_GAP_MS = 2000;

/**
 * @typedef {object} PlayOptions
 * @property {number} [speed]
 * @property {number} [startMs]
 * @property {(positionMs: number) => void} [onProgress]
 * @property {() => void} [onEnd]
 * @property {() => void} [onInterrupt] A phone call or alarm stopped the audio.
 */

/** Plays one audio file at a time. No callback fires after `stop` or a later `play`. */
export const createAudioPlayer = () => {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let requestCount = 0;
  let queue = Promise.resolve();

  // iOS starts on a background thread and ignores a stop that arrives
  // meanwhile, so each operation waits for the previous one.
  const enqueueOperation = operation => {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  };

  const releasePlayer = () => {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    return sound.stopPlayer();
  };

  const startPlayer = async (uri, options, isCurrent) => {
    const { speed = 1, startMs = 0, onProgress, onEnd, onInterrupt } = options;
    let positionMs = startMs;
    sound.addPlayBackListener(({ currentPosition, duration }) => {
      // Both platforms report currentPosition=duration just before the end event.
      if (isCurrent() && currentPosition < duration) {
        positionMs = Math.max(positionMs, currentPosition);
        onProgress?.(positionMs);
      }
    });
    sound.addPlaybackEndListener(({ duration }) => {
      if (isCurrent()) {
        const isInterrupted = duration - positionMs > INTERRUPTION_GAP_MS;
        (isInterrupted ? onInterrupt : onEnd)?.();
      }
    });
    await sound.startPlayer(uri.replace(/^file:\/\//, ''));
    if (startMs > 0) {
      await sound.seekToPlayer(startMs);
    }
    // Android resets the speed with every startPlayer.
    await sound.setPlaybackSpeed(speed);
  };

  return {
    /**
     * Replaces the current audio. Rejects when `uri` cannot be played.
     * @param {string} uri
     * @param {PlayOptions} [options]
     */
    play: (uri, options = {}) => {
      const requestNumber = ++requestCount;
      const isCurrent = () => requestNumber === requestCount;
      return enqueueOperation(async () => {
        await releasePlayer();
        if (isCurrent()) {
          await startPlayer(uri, options, isCurrent);
        }
      });
    },

    /** Never rejects: the library releases its player even when stopping fails. */
    stop: () => {
      requestCount += 1;
      enqueueOperation(releasePlayer);
      return queue;
    },
  };
};
