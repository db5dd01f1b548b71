const PROGRESS_INTERVAL_MS = 100;

const measureLevel = analyser => {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
};

export const createAudioRecorder = () => {
  let finishRecording;

  return {
    start: async ({ onProgress }) => {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const recorder = new MediaRecorder(stream);
      const recordedBlob = new Promise(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      recorder.start();
      const startTime = performance.now();
      const intervalId = setInterval(
        () =>
          onProgress({
            durationMs: performance.now() - startTime,
            level: measureLevel(analyser),
          }),
        PROGRESS_INTERVAL_MS,
      );
      finishRecording = () => {
        clearInterval(intervalId);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        audioContext.close();
        return recordedBlob;
      };
    },

    stop: async () => {
      const blob = await finishRecording();
      return { uploadPart: new File([blob], 'recording', { type: blob.type }) };
    },
  };
};
