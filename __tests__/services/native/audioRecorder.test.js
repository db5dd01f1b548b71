import { createSound } from 'react-native-nitro-sound';
import { createAudioRecorder } from '../../../src/services/native/audioRecorder';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
}));

let sound;
let recorder;
let onProgress;

beforeEach(async () => {
  sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (sound.listener = listener),
    removeRecordBackListener: () => (sound.listener = null),
    startRecorder: jest.fn(async path => (sound.path = path)),
    stopRecorder: async () => `file://${sound.path}`,
  };
  createSound.mockReturnValue(sound);
  onProgress = jest.fn();
  recorder = createAudioRecorder();
  await recorder.start({ onProgress });
});

test('records mono audio to the cache, with metering', () => {
  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/caches/recording.m4a',
    { AudioQuality: 'medium' },
    true,
  );
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [0, 1],
  [undefined, 0],
])('reports a metering of %s dB as level %s', (currentMetering, level) => {
  sound.listener({ currentPosition: 700, currentMetering });
  expect(onProgress).toHaveBeenCalledWith({ durationMs: 700, level });
});

test('returns the recording as a FormData part', async () => {
  expect((await recorder.stop()).uploadPart).toEqual({
    uri: 'file:///caches/recording.m4a',
    name: 'recording.m4a',
    type: 'audio/mp4',
  });
});

test('a stop during the start takes effect after it', async () => {
  let isRecording = false;
  sound.startRecorder = async () => {
    await new Promise(resolve => setTimeout(resolve));
    isRecording = true;
  };
  sound.stopRecorder = async () => (isRecording = false);

  await Promise.all([recorder.start({ onProgress }), recorder.stop()]);

  expect(isRecording).toBe(false);
});
