import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';
import { deviceRoutesPlugin } from './deviceRoutesPlugin';
import { createWorkletsPlugin } from './workletsPlugin';

const resolvePath = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** React Native libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export function createViteConfig(mode: 'development' | 'production', apiUrl: string): InlineConfig {
  const cacheDir = resolvePath('node_modules/.cache/browser-app');
  const workletsPlugin = createWorkletsPlugin(`${cacheDir}/worklets`);
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  const rolldownOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;
  return {
    configFile: false,
    mode,
    root: resolvePath('dev/web'),
    cacheDir,
    logLevel: 'error',
    clearScreen: false,
    plugins: [react(), workletsPlugin, deviceRoutesPlugin],
    define: { ...define, 'import.meta.env.SURIMONO_API_URL': JSON.stringify(apiUrl) },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^@\//, replacement: resolvePath('src/') },
        { find: /^react-native$/, replacement: 'react-native-web' },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: { rolldownOptions, minify: false, reportCompressedSize: false, emptyOutDir: true },
  };
}
