const PROGRESS_INTERVAL_MS = 80;

export const createAudioPlayer = () => {
  let releaseAudio = () => {};

  return {
    play: async (uri, { speed = 1, startMs = 0, onProgress, onEnd } = {}) => {
      releaseAudio();
      const audio = new Audio(uri);
      audio.playbackRate = speed;
      audio.currentTime = startMs / 1000;
      const intervalId = setInterval(
        () => onProgress?.(audio.currentTime * 1000),
        PROGRESS_INTERVAL_MS,
      );
      audio.onended = () => {
        releaseAudio();
        onEnd?.();
      };
      releaseAudio = () => {
        clearInterval(intervalId);
        audio.onended = null;
        audio.pause();
      };
      await audio.play().catch(error => {
        // AbortError means that stop() came before the audio started.
        if (error.name !== 'AbortError') {
          clearInterval(intervalId);
          throw error;
        }
      });
    },

    stop: async () => releaseAudio(),
  };
};
