import type { PlatformServices } from '@/platform/PlatformServices';
import { CssLinearGradient } from './CssLinearGradient';
import { DomSceneCanvas } from './DomSceneCanvas';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { FrameWebView } from './FrameWebView';
import { imageCodec } from './imageCodec';
import { permissions } from './permissions';
import { pickFile } from './pickFile';
import { requestIdToken } from './requestIdToken';

const TOKEN_KEY = 'surimono-token';

/** Stands in for both the photo library and the share sheet. */
async function downloadStoredFile(path: string) {
  const link = document.createElement('a');
  link.href = await fileStorage.getFileUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export const browserServices: PlatformServices = {
  apiUrl: import.meta.env.SURIMONO_API_URL,
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  keyValueStorage: {
    getItem: async key => localStorage.getItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
    getAllKeys: async () => Object.keys(localStorage),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  fileStorage,
  fileTransfer,
  permissions,
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
  getLanguageTags: () => [...navigator.languages],
  // A page cannot restyle the browser's keyboard or pickers.
  setSystemAppearance() {},
  pickFile,
  saveToPhotoLibrary: downloadStoredFile,
  shareFile: downloadStoredFile,
  copyText: text => navigator.clipboard.writeText(text),
  playHapticTick: () => void navigator.vibrate?.(5),
  requestIdToken,
  async loadFontFile(fileName) {
    const response = await fetch(`/fonts/${fileName}`);
    if (!response.ok) {
      throw new Error(`font file ${fileName} returned status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  imageCodec,
  SceneCanvas: DomSceneCanvas,
  WebView: FrameWebView,
  LinearGradient: CssLinearGradient,
};
