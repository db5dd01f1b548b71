import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import DownloadError from '../../src/services/DownloadError';

export const createFakeKeyValueStore = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
};

const createFakeTokenStore = (initialToken = null) => {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};

/** `setOnline(isOnline)` notifies the subscribers. */
const createFakeNetwork = (isInitiallyOnline = true) => {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: nextIsOnline => {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
};

/** `playback` holds the `uri` and options of the audio that is playing, or null. */
const createFakeAudioPlayer = () => {
  const player = {
    playback: null,
    play: jest.fn(async (uri, options) => {
      player.playback = { uri, ...options };
    }),
    stop: jest.fn(async () => {
      player.playback = null;
    }),
  };
  return player;
};

/** `recording` holds the options of the running recording, or null. */
const createFakeAudioRecorder = () => {
  const recorder = {
    recording: null,
    start: jest.fn(async options => {
      recorder.recording = options;
    }),
    stop: jest.fn(async () => {
      recorder.recording = null;
      return { uploadPart: 'recorded audio' };
    }),
  };
  return recorder;
};

/**
 * `files` maps a path to its text, or to the URL that it was downloaded from.
 * A download fails with the code that `getFailureCode(url)` returns, if any.
 */
export const createFakeFileSystem = () => {
  const files = new Map();
  const listPaths = directory =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  const fileSystem = {
    files,
    rootUri: 'file:///documents',
    getFailureCode: jest.fn(),
    getUri: path => `${fileSystem.rootUri}/${path}`,
    hasFile: async path => files.has(path),
    listDirectory: async directory => [
      ...new Set(
        listPaths(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    readText: async path => files.get(path),
    writeText: async (path, text) => {
      files.set(path, text);
    },
    downloadFile: jest.fn(async (url, path) => {
      const failureCode = await fileSystem.getFailureCode(url);
      if (failureCode) {
        throw new DownloadError(failureCode, path);
      }
      files.set(path, url);
    }),
    remove: async path => {
      [path, ...listPaths(path)].forEach(filePath => files.delete(filePath));
    },
  };
  return fileSystem;
};

/** A WebSocket that stays silent until a test calls `accept`, `receive` or `drop`. */
const createFakeWebSocket = url => {
  const socket = {
    url,
    isClosed: false,
    send: jest.fn(),
    close: () => {
      socket.isClosed = true;
    },
    accept: () => {
      socket.onopen();
      socket.receive({});
    },
    receive: changes => {
      const update = { bookIds: [], castIds: [], hasBalanceChanged: false };
      socket.onmessage({ data: JSON.stringify({ ...update, ...changes }) });
    },
    drop: (code = 1006) => {
      socket.close();
      socket.onclose?.({ code });
    },
  };
  return socket;
};

const createFakeBrightness = () => {
  const brightness = {
    isDimmed: false,
    dim: async () => {
      brightness.isDimmed = true;
    },
    restore: async () => {
      brightness.isDimmed = false;
    },
  };
  return brightness;
};

const createFakeKeepAwake = () => {
  const keepAwake = {
    isActive: false,
    activate: () => {
      keepAwake.isActive = true;
    },
    deactivate: () => {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
};

const FakePager = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => {
    const setPage = position =>
      props.onPageSelected({ nativeEvent: { position } });
    return { setPage, setPageWithoutAnimation: setPage };
  });
  return <View {...props} />;
};

/**
 * In-memory versions of every adapter except `billing`. The factories return
 * the instances in `audioPlayer`, `audioRecorder` and `sockets`, so a test can drive them.
 */
export const createFakeAdapters = (overrides = {}) => {
  const audioPlayer = createFakeAudioPlayer();
  const audioRecorder = createFakeAudioRecorder();
  const sockets = [];
  return {
    apiUrl: 'http://api.test',
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
    sockets,
    createWebSocket: url => {
      sockets.push(createFakeWebSocket(url));
      return sockets.at(-1);
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        uri: 'file:///photo.jpg',
        uploadPart: 'picked photo',
      })),
    },
    permissions: {
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    audioPlayer,
    audioRecorder,
    createAudioPlayer: () => audioPlayer,
    createAudioRecorder: () => audioRecorder,
    fileSystem: createFakeFileSystem(),
    brightness: createFakeBrightness(),
    keepAwake: createFakeKeepAwake(),
    screenReader: { isEnabled: jest.fn(async () => false) },
    views: { Gradient: View, Lottie: View, Pager: FakePager },
    ...overrides,
  };
};
