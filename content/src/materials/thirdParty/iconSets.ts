import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { INK } from '../colors';
import type { Credit } from '../material';
import { decodeHexcode } from './emojiAnnotations';

interface IconifyFiles {
  icons: {
    width: number;
    height: number;
    icons: Record<string, { body: string; width?: number; height?: number }>;
  };
  chars: Record<string, string>;
  info: { name: string; author: { name: string; url: string }; license: { spdx: string } };
}

interface IconSet {
  credit: Credit;
  iconNamesByEmoji: Map<string, string>;
  /** Returns null for an unknown name or an alias of another icon. */
  findSvg(iconName: string): string | null;
}

/** Loads the package `@iconify-json/<setName>`. */
export async function loadIconSet(setName: string): Promise<IconSet> {
  // Read instead of required, so the module cache does not keep tens of megabytes after seeding.
  const readJson = async <Name extends keyof IconifyFiles>(
    fileName: Name,
  ): Promise<IconifyFiles[Name]> =>
    JSON.parse(
      await readFile(
        createRequire(import.meta.url).resolve(`@iconify-json/${setName}/${fileName}.json`),
        'utf8',
      ),
    );
  const { icons, width, height } = await readJson('icons');
  const { name, author, license } = await readJson('info');
  return {
    credit: { creator: author.name, license: license.spdx, provider: name, sourceUrl: author.url },
    iconNamesByEmoji: new Map(
      Object.entries(await readJson('chars')).map(([hexcode, iconName]) => [
        decodeHexcode(hexcode),
        iconName,
      ]),
    ),
    findSvg(iconName) {
      const icon = icons[iconName];
      return icon
        ? '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ' +
            `viewBox="0 0 ${icon.width ?? width} ${icon.height ?? height}" color="${INK}">${icon.body}</svg>`
        : null;
    },
  };
}
