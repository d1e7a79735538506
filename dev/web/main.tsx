import { createLogoSvg } from '@surimono/brand';
import { withPremultipliedSurfaces } from '@surimono/renderer/canvaskit';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import { palettes } from '@/theme/tokens';
import { enableMouseScrolling } from './mouseScrolling';

document
  .querySelector('link[rel=icon]')
  ?.setAttribute('href', `data:image/svg+xml,${encodeURIComponent(createLogoSvg(palettes.light))}`);

async function startApp() {
  // React Native Skia reads this global when it is first imported.
  Object.assign(globalThis, {
    CanvasKit: withPremultipliedSurfaces(
      await initializeCanvasKit({ locateFile: () => canvasKitUrl }),
    ),
  });
  const [{ default: App }, { browserServices }] = await Promise.all([
    import('../../App'),
    import('./services/browserServices'),
  ]);
  AppRegistry.registerComponent('Surimono', () => () => <App services={browserServices} />);
  AppRegistry.runApplication('Surimono', { rootTag: document.getElementById('root') });
}

enableMouseScrolling();
void startApp();
