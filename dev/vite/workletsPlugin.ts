import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };
import type { Rolldown } from 'vite';

const WORKLET_PATTERN =
  /['"]worklet['"]|\buse(Animated\w+|DerivedValue|FrameCallback)\(|\bGesture\.|\b(runOn|scheduleOn)(UI|Runtime)\w*\(|\bwith(Timing|Spring|Decay)\(/;

/** Runs the worklets Babel plugin on the modules that need it, and caches the output by content. */
export function createWorkletsPlugin(cacheDirectory: string): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[cm]?[jt]sx?$/, exclude: /\/(deps|generated)\// },
        code: WORKLET_PATTERN,
      },
      async handler(code, id) {
        const cachePath = path.join(
          cacheDirectory,
          createHash('sha256').update(workletsManifest.version).update(code).digest('hex'),
        );
        if (!existsSync(cachePath)) {
          const result = await transformAsync(code, {
            filename: id,
            configFile: false,
            babelrc: false,
            retainLines: true,
            parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
            plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
          });
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(temporaryPath, result?.code ?? code);
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
