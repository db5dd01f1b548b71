import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import Lottie from 'lottie-react-native';
import { AccessibilityInfo } from 'react-native';
import Gradient from 'react-native-linear-gradient';
import Pager from 'react-native-pager-view';
import { getApiUrl } from './apiUrl';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createBrightness } from './brightness';
import { createFileSystem } from './fileSystem';
import { createNetwork } from './network';
import { openSettings, requestPermission } from './permissions';
import { pickPhoto } from './photoPicker';
import { createTokenStore } from './tokenStore';

/** Every adapter that `createServices` takes, except `billing`. */
export const createNativeAdapters = () => ({
  apiUrl: getApiUrl(),
  keyValueStore: createAsyncStorage('moonquill'),
  tokenStore: createTokenStore(),
  network: createNetwork(getApiUrl()),
  createWebSocket: url => new WebSocket(url),
  photoPicker: { pickPhoto },
  permissions: { requestPermission, openSettings },
  createAudioPlayer,
  createAudioRecorder,
  fileSystem: createFileSystem(),
  brightness: createBrightness(),
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  screenReader: { isEnabled: AccessibilityInfo.isScreenReaderEnabled },
  views: { Gradient, Lottie, Pager },
});
