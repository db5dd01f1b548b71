import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from '../../../src/services/native/audioPlayer';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const DURATION_MS = 10000;

/** Follows the library: one listener of each kind, and a speed that Android resets. */
const createFakeSound = () => {
  const sound = {
    current: null,
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: listener => (sound.progressListener = listener),
    addPlaybackEndListener: listener => (sound.endListener = listener),
    removePlayBackListener: () => (sound.progressListener = null),
    removePlaybackEndListener: () => (sound.endListener = null),
    startPlayer: jest.fn(async path => {
      sound.current = { path, speed: 1, positionMs: 0 };
    }),
    stopPlayer: async () => (sound.current = null),
    seekToPlayer: async positionMs => (sound.current.positionMs = positionMs),
    setPlaybackSpeed: async speed => (sound.current.speed = speed),
    emitProgress: currentPosition =>
      sound.progressListener({ currentPosition, duration: DURATION_MS }),
    emitEnd: () => {
      sound.emitProgress(DURATION_MS);
      sound.endListener({
        currentPosition: DURATION_MS,
        duration: DURATION_MS,
      });
    },
  };
  return sound;
};

let sound;
let player;
let callbacks;

beforeEach(() => {
  sound = createFakeSound();
  createSound.mockReturnValue(sound);
  player = createAudioPlayer();
  callbacks = {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupt: jest.fn(),
  };
});

test('passes a local file as a plain path', async () => {
  await player.play('file:///My Documents/0.m4a');
  expect(sound.current.path).toBe('/My Documents/0.m4a');
});

test('applies the speed after every start', async () => {
  await player.play('file:///0.m4a', { speed: 1.2 });
  await player.play('file:///1.m4a', { speed: 1.2 });
  expect(sound.current.speed).toBe(1.2);
});

test('seeks to startMs', async () => {
  await player.play('file:///0.m4a', { startMs: 4000 });
  expect(sound.current.positionMs).toBe(4000);
});

test('reports no position from before the seek', async () => {
  await player.play('file:///0.m4a', { startMs: 4000, ...callbacks });
  sound.emitProgress(0);
  expect(callbacks.onProgress).toHaveBeenLastCalledWith(4000);
});

test('reports the end of audio that played through', async () => {
  await player.play('file:///0.m4a', callbacks);
  sound.emitProgress(DURATION_MS - 80);
  sound.emitEnd();
  expect(callbacks.onEnd).toHaveBeenCalledTimes(1);
});

test('reports the early end event of iOS as an interruption', async () => {
  await player.play('file:///0.m4a', callbacks);
  sound.emitProgress(3000);
  sound.emitEnd();
  expect(callbacks.onInterrupt).toHaveBeenCalledTimes(1);
  expect(callbacks.onEnd).not.toHaveBeenCalled();
});

test('drops an end event that was queued before the next play', async () => {
  await player.play('file:///0.m4a', callbacks);
  sound.emitProgress(DURATION_MS - 80);
  const queuedListener = sound.endListener;
  await player.play('file:///1.m4a');
  queuedListener({ currentPosition: DURATION_MS, duration: DURATION_MS });
  expect(callbacks.onEnd).not.toHaveBeenCalled();
});

test('stops audio that was still starting', async () => {
  let finishStart;
  const isStarting = new Promise(resolveStarting =>
    sound.startPlayer.mockImplementation(async path => {
      resolveStarting();
      await new Promise(resolve => (finishStart = resolve));
      sound.current = { path };
    }),
  );
  player.play('file:///0.m4a');
  await isStarting;
  const isStopped = player.stop();
  finishStart();
  await isStopped;
  expect(sound.current).toBeNull();
});

test('starts only the last of several quick requests', async () => {
  player.play('file:///0.m4a');
  await player.play('file:///1.m4a');
  expect(sound.startPlayer.mock.calls).toEqual([['/1.m4a']]);
});

test('plays again after a file was rejected', async () => {
  sound.startPlayer.mockRejectedValueOnce(new Error('No such file'));
  await expect(player.play('file:///0.m4a')).rejects.toThrow('No such file');
  await player.play('file:///1.m4a');
  expect(sound.current.path).toBe('/1.m4a');
});
