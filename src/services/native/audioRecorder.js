import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';

const FILE_NAME = 'recording.m4a';
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -50;
// Mono AAC at 44.1 kHz and 128 kb/s. The default is 48 kHz stereo.
const AUDIO_SETTINGS = { AudioQuality: 'medium' };

const convertDecibelsToLevel = (decibels = SILENCE_DB) =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));

/** Records the microphone to one cache file, which the next recording replaces. */
export const createAudioRecorder = () => {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let starting = null;

  return {
    /**
     * The caller limits the duration. `level` is the loudness from 0 to 1.
     * @param {{onProgress: (progress: {durationMs: number, level: number}) => void}} options
     */
    start: async ({ onProgress }) => {
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({
          durationMs: currentPosition,
          level: convertDecibelsToLevel(currentMetering),
        }),
      );
      const path = `${CachesDirectoryPath}/${FILE_NAME}`;
      starting = sound.startRecorder(path, AUDIO_SETTINGS, true);
      await starting;
    },

    /** Rejects on Android when no audio was recorded. `uploadPart` is a FormData value. */
    stop: async () => {
      sound.removeRecordBackListener();
      // Both platforms ignore a stop that overtakes the start, and leave the microphone on.
      await starting;
      const uri = await sound.stopRecorder();
      return { uploadPart: { uri, name: FILE_NAME, type: 'audio/mp4' } };
    },
  };
};
