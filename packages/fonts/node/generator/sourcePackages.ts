import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { FontCategory, ManifestFamily } from '../../src/manifest';

export interface SourceFace {
  weight: number;
  italic: boolean;
  filePath: string;
  extensionFilePath: string | null;
}

export interface SourceFamily extends Pick<
  ManifestFamily,
  'id' | 'name' | 'category' | 'isJapanese'
> {
  /** The `license` field of the package, which may cover only its JavaScript. */
  packageLicense: string;
  faces: SourceFace[];
}

interface PackageMetadata {
  family?: string;
  /** Replaces `family` in Fontsource 4. */
  fontName?: string;
  category: FontCategory;
  subsets: string[];
}

const FONTSOURCE_SCOPE = '@fontsource/';
const EXPO_SCOPE = '@expo-google-fonts/';

const { resolve } = createRequire(import.meta.url);

function readJsonFile<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Content;
}

export function findPackageDirectory(packageName: string): string {
  const directory = (resolve.paths(packageName) ?? [])
    .map(modulesDirectory => path.join(modulesDirectory, packageName))
    .find(existsSync);
  if (!directory) {
    throw new Error(`Package "${packageName}" is not installed; run npm ci`);
  }
  return directory;
}

/** Fontsource names its files `<id>-<subset>-<weight>-<style>.woff2`. */
function listFontsourceFaces(directory: string, isJapanese: boolean): SourceFace[] {
  const filesDirectory = path.join(directory, 'files');
  const fileNames = readdirSync(filesDirectory);
  const pattern = new RegExp(`-${isJapanese ? 'japanese' : 'latin'}-(\\d+)-(\\w+)\\.woff2$`);
  return fileNames.flatMap(fileName => {
    const match = pattern.exec(fileName);
    if (!match) {
      return [];
    }
    const extensionFileName = fileName.replace(pattern, '-latin-ext-$1-$2.woff2');
    return {
      weight: Number(match[1]),
      italic: match[2] === 'italic',
      filePath: path.join(filesDirectory, fileName),
      extensionFilePath: fileNames.includes(extensionFileName)
        ? path.join(filesDirectory, extensionFileName)
        : null,
    };
  });
}

/** Expo names its files `<Family>_<weight><WeightName>[_Italic].ttf`; they are not subsets. */
function listExpoFaces(directory: string): SourceFace[] {
  const facesByFileName = new Map<string, SourceFace>();
  for (const relativePath of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
    const match = /_(\d+)[A-Za-z]+(_Italic)?\.ttf$/.exec(relativePath);
    if (match && !facesByFileName.has(path.basename(relativePath))) {
      facesByFileName.set(path.basename(relativePath), {
        weight: Number(match[1]),
        italic: match[2] !== undefined,
        filePath: path.join(directory, relativePath),
        extensionFilePath: null,
      });
    }
  }
  return [...facesByFileName.values()];
}

export function isFontPackage(packageName: string): boolean {
  return packageName.startsWith(FONTSOURCE_SCOPE) || packageName.startsWith(EXPO_SCOPE);
}

/** Reads the metadata of an installed font package and lists all of its faces. */
export function readSourceFamily(packageName: string): SourceFamily {
  const directory = findPackageDirectory(packageName);
  const metadata = readJsonFile<PackageMetadata>(directory, 'metadata.json');
  const id = path.basename(packageName);
  const isJapanese = metadata.subsets.includes('japanese');
  return {
    id,
    name: metadata.family ?? metadata.fontName ?? id,
    category: metadata.category,
    isJapanese,
    packageLicense: readJsonFile<{ license: string }>(directory, 'package.json').license,
    faces: packageName.startsWith(FONTSOURCE_SCOPE)
      ? listFontsourceFaces(directory, isJapanese)
      : listExpoFaces(directory),
  };
}
