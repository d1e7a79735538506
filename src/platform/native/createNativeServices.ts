import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec } from '@surimono/renderer';
import { Appearance } from 'react-native';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import { getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import type { PlatformServices } from '../PlatformServices';
import { AtomicFiles } from './AtomicFiles';
import { createFileStorage } from './createFileStorage';
import { createFileTransfer } from './createFileTransfer';
import { createPermissions } from './createPermissions';
import { getFileUri } from './devicePaths';
import { loadFontFile } from './loadFontFile';
import { pickFile } from './pickFile';
import { requestIdToken } from './requestIdToken';
import { SkiaSceneCanvas } from './SkiaSceneCanvas';
import { SystemWebView } from './SystemWebView';
import { tokenStorage } from './tokenStorage';
import { withBackgroundEncoding } from './withBackgroundEncoding';
import { withSrgbConversion } from './withSrgbConversion';

export function createNativeServices(apiUrl: string): PlatformServices {
  const files = new AtomicFiles();
  const keyValueStorage = createAsyncStorage('surimono');
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStorage,
    keyValueStorage,
    fileStorage: createFileStorage(files),
    fileTransfer: createFileTransfer(files),
    permissions: createPermissions(keyValueStorage),
    // isConnected is null while the state is unknown.
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    setSystemAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    pickFile,
    async saveToPhotoLibrary(path) {
      await CameraRoll.saveAsset(getFileUri(path), { type: 'photo' });
    },
    async shareFile(path, mimeType) {
      await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
    },
    copyText: async text => Clipboard.setString(text),
    playHapticTick: () => triggerHaptic('selection'),
    requestIdToken,
    loadFontFile,
    imageCodec: withBackgroundEncoding(withSrgbConversion(Skia, createSkiaImageCodec(Skia))),
    SceneCanvas: SkiaSceneCanvas,
    WebView: SystemWebView,
    LinearGradient,
  };
}
