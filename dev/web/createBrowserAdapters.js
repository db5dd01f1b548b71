import { createAudioPlayer } from './adapters/audioPlayer';
import { createAudioRecorder } from './adapters/audioRecorder';
import { loadFileSystem } from './adapters/fileSystem';
import { createNetwork } from './adapters/network';
import { openSettings, requestPermission } from './adapters/permissions';
import { pickPhoto } from './adapters/photoPicker';
import { brightness, createKeepAwake } from './adapters/screen';
import { keyValueStore, tokenStore } from './adapters/storage';
import Gradient from './views/Gradient';
import Lottie from './views/Lottie';
import Pager from './views/Pager';

/** Browser stand-ins for the adapters in src/services/native/, which documents them. */
export const createBrowserAdapters = async apiUrl => ({
  apiUrl,
  keyValueStore,
  tokenStore,
  network: createNetwork(apiUrl),
  createWebSocket: url => new WebSocket(url),
  photoPicker: { pickPhoto },
  permissions: { requestPermission, openSettings },
  createAudioPlayer,
  createAudioRecorder,
  fileSystem: await loadFileSystem(),
  brightness,
  keepAwake: createKeepAwake(),
  // A browser cannot detect one, and react-native-web always reports true.
  screenReader: { isEnabled: async () => false },
  views: { Gradient, Lottie, Pager },
});
