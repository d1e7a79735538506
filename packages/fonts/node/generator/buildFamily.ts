import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { JAPANESE_NAMES } from '../../src/japaneseNames';
import {
  formatFaceId,
  getExtensionFileName,
  getFaceFileName,
  type ManifestFamily,
} from '../../src/manifest';
import type { FontPreview } from '../../src/previews';
import { FONT_DIRECTORY } from '../paths';
import { convertFontFile } from './convertFontFile';
import { createPreview } from './createPreview';
import { REGULAR_WEIGHT, selectFaces } from './selectFaces';
import { readSourceFamily, type SourceFamily } from './sourcePackages';

export interface BuiltFamily {
  family: ManifestFamily;
  preview: FontPreview;
  fileNames: string[];
}

/** The licenses that permit bundling and commercial printing. */
const LICENSE_PATTERNS = [
  { license: 'OFL-1.1', pattern: /\bOFL\b|open ?font ?license/i },
  { license: 'Apache-2.0', pattern: /apache/i },
];

function identifyLicense({ id, packageLicense }: SourceFamily, font: Font): string {
  for (const statement of [packageLicense, font.getName('licenseURL'), font.getName('license')]) {
    const match = LICENSE_PATTERNS.find(({ pattern }) => pattern.test(statement ?? ''));
    if (match) {
      return match.license;
    }
  }
  throw new Error(`Family "${id}" declares neither OFL-1.1 nor Apache-2.0`);
}

/** Worker task: writes the selected faces of one font package and describes its family. */
export default async function buildFamily(packageName: string): Promise<BuiltFamily> {
  const source = readSourceFamily(packageName);
  const { id, name, category, isJapanese } = source;
  const faces = selectFaces(source);
  const regularFace = faces.find(face => face.weight === REGULAR_WEIGHT) ?? faces[0];
  if (!regularFace) {
    throw new Error(`Package "${packageName}" has no face to bundle`);
  }

  const files = faces.flatMap(face => {
    const faceId = formatFaceId(id, face);
    const mainFile = { sourcePath: face.filePath, fileName: getFaceFileName(faceId) };
    return face.extensionFilePath
      ? [mainFile, { sourcePath: face.extensionFilePath, fileName: getExtensionFileName(faceId) }]
      : [mainFile];
  });
  for (const { sourcePath, fileName } of files) {
    await convertFontFile(sourcePath, fileName);
  }

  const regularFileName = getFaceFileName(formatFaceId(id, regularFace));
  const font = create(readFileSync(path.join(FONT_DIRECTORY, regularFileName))) as Font;
  return {
    family: {
      id,
      name,
      category,
      isJapanese,
      license: identifyLicense(source, font),
      copyright: (font.copyright ?? '').replace(/\s+/g, ' ').trim(),
      faces: faces.map(({ weight, italic, extensionFilePath }) => ({
        weight,
        italic,
        hasExtension: extensionFilePath !== null,
      })),
    },
    preview: createPreview(font, JAPANESE_NAMES[id]?.name ?? name),
    fileNames: files.map(file => file.fileName),
  };
}
