import { Skia } from '@shopify/react-native-skia';
import { createMemoryStorage } from '@surimono/dev/memoryStorage';
import { createSkiaImageCodec } from '@surimono/renderer';
import { readFileSync } from 'node:fs';
import LinearGradient from 'react-native-linear-gradient';
import { SkiaSceneCanvas } from '@/platform/native/SkiaSceneCanvas';

export function createTestServices() {
  const { keyValueStorage, fileStorage } = createMemoryStorage();
  return {
    apiUrl: 'https://api.test',
    keyValueStorage,
    fileStorage,
    tokenStorage: {
      readToken: () => keyValueStorage.getItem('token'),
      writeToken: token => keyValueStorage.setItem('token', token),
      clearToken: () => keyValueStorage.removeItem('token'),
    },
    fileTransfer: {
      uploadFile: async () => ({ status: 503, body: '' }),
      downloadFile: async () => ({ status: 503 }),
    },
    permissions: { isDenied: async () => false, requestAccess: async () => true },
    subscribeToConnectivity(listener) {
      listener(true);
      return () => {};
    },
    getLanguageTags: () => ['en-GB'],
    async pickFile() {
      const surface = Skia.Surface.Make(40, 30);
      surface.getCanvas().clear(Skia.Color('teal'));
      const bytes = surface.makeImageSnapshot().encodeToBytes();
      return { name: 'photo.png', sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    setSystemAppearance: jest.fn(),
    shareFile: jest.fn(),
    playHapticTick: jest.fn(),
    loadFontFile: async fileName =>
      new Uint8Array(readFileSync(`packages/fonts/generated/files/${fileName}`)),
    imageCodec: createSkiaImageCodec(Skia),
    SceneCanvas: SkiaSceneCanvas,
    WebView: 'WebView',
    LinearGradient,
  };
}
