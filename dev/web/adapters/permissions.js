const CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

export const requestPermission = async name => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS[name]);
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'blocked' : 'denied';
  }
};

export const openSettings = async () =>
  console.info('A phone opens its settings here. Use the site settings.');
