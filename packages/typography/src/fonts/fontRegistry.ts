import type { TextLayer } from '@surimono/document';
import { LRUCache } from 'lru-cache';
import { FontLoadError, FontNotPreparedError } from './errors';
import { createFallbackChain, listCandidateFiles, type FaceDescriptor } from './faceSelection';
import { isInvisibleCharacter, isRightToLeft, isWhitespace, splitIntoGraphemes } from './graphemes';
import { parseFont, type LoadedFont } from './loadedFont';

export type FontRequest = Pick<TextLayer, 'fontId' | 'text'>;

export interface ResolvedGrapheme {
  text: string;
  /** Null for an invisible grapheme, and for one that no font has. */
  font: LoadedFont | null;
}

export interface ResolvedText {
  graphemes: ResolvedGrapheme[];
  /** The distinct visible graphemes that no font has. */
  missingCharacters: string[];
  isFontMissing: boolean;
}

export interface FontRegistry {
  /**
   * Loads the faces and fallbacks that `requests` need; rejects with `FontLoadError`.
   * A later call may evict them, so lay out before awaiting anything else.
   */
  prepare(requests: readonly FontRequest[]): Promise<void>;
  isPrepared(request: FontRequest): boolean;
  /** Assigns a font to each grapheme; throws `FontNotPreparedError`. */
  resolveFonts(request: FontRequest): ResolvedText;
}

interface FontRegistryOptions {
  faces: readonly FaceDescriptor[];
  loadFontFile(fileName: string): Promise<Uint8Array>;
  /** The total file size above which the least recently used fonts are evicted. */
  maxBytes?: number;
}

interface FileAssignment {
  graphemes: string[];
  /** The first candidate file that has the grapheme or is not loaded yet. */
  fileNamesByGrapheme: Map<string, string>;
  fileNames: string[];
}

const DEFAULT_MAX_BYTES = 96 * 1024 * 1024;
const MAX_CACHED_GRAPHEME_COUNT = 200_000;
const MAX_CACHED_CHAIN_COUNT = 500;

/** Creates a registry that loads font files on demand and keeps at most `maxBytes` of unused ones. */
export function createFontRegistry({
  faces,
  loadFontFile,
  maxBytes = DEFAULT_MAX_BYTES,
}: FontRegistryOptions): FontRegistry {
  /** Least recently used first. */
  const fontsByFileName = new Map<string, LoadedFont>();
  const pendingLoads = new Map<string, Promise<void>>();
  /** The files that the overlapping `prepare` calls need. */
  const pinnedFileNames = new Set<string>();
  let activePreparationCount = 0;
  const chains = new LRUCache({
    max: MAX_CACHED_CHAIN_COUNT,
    memoMethod: (fontId: string) => createFallbackChain(faces, fontId),
  });
  const assignments = new LRUCache<string, FileAssignment>({
    maxSize: MAX_CACHED_GRAPHEME_COUNT,
    sizeCalculation: ({ graphemes }) => graphemes.length + 1,
  });

  const isLoaded = (fileName: string) => fontsByFileName.has(fileName);

  function assignFiles({ fontId, text }: FontRequest): FileAssignment {
    const key = `${fontId}\n${text}`;
    const cachedAssignment = assignments.get(key);
    if (cachedAssignment) {
      return cachedAssignment;
    }
    const chain = chains.memo(fontId);
    const graphemes = splitIntoGraphemes(text);
    const fileNamesByGrapheme = new Map<string, string>();
    for (const grapheme of new Set(graphemes)) {
      if (isInvisibleCharacter(grapheme) || isRightToLeft(grapheme)) {
        continue;
      }
      const fileName = listCandidateFiles(grapheme, chain).find(
        candidate => fontsByFileName.get(candidate)?.hasGrapheme(grapheme) ?? true,
      );
      if (fileName) {
        fileNamesByGrapheme.set(grapheme, fileName);
      }
    }
    const fileNames = [...new Set(fileNamesByGrapheme.values())];
    const assignment = { graphemes, fileNamesByGrapheme, fileNames };
    if (fileNames.every(isLoaded)) {
      assignments.set(key, assignment);
    }
    return assignment;
  }

  function markRecentlyUsed(fileName: string): void {
    const font = fontsByFileName.get(fileName);
    if (font) {
      fontsByFileName.delete(fileName);
      fontsByFileName.set(fileName, font);
    }
  }

  async function loadFont(fontId: string, fileName: string): Promise<void> {
    let load = pendingLoads.get(fileName);
    if (!load) {
      load = loadFontFile(fileName)
        .then(bytes => void fontsByFileName.set(fileName, parseFont(bytes)))
        .finally(() => pendingLoads.delete(fileName));
      pendingLoads.set(fileName, load);
    }
    try {
      await load;
    } catch (error) {
      throw new FontLoadError(fontId, fileName, error);
    }
  }

  /** A loaded file may lack a grapheme, so each pass advances along the fallback chain. */
  async function loadRequest(request: FontRequest): Promise<void> {
    let { fileNames } = assignFiles(request);
    while (!fileNames.every(isLoaded)) {
      const absentFileNames = fileNames.filter(fileName => !isLoaded(fileName));
      await Promise.all(absentFileNames.map(fileName => loadFont(request.fontId, fileName)));
      ({ fileNames } = assignFiles(request));
    }
    fileNames.forEach(fileName => pinnedFileNames.add(fileName));
  }

  function evictUnpinnedFonts(): void {
    let totalBytes = [...fontsByFileName.values()].reduce((sum, font) => sum + font.byteLength, 0);
    for (const [fileName, font] of fontsByFileName) {
      if (totalBytes > maxBytes && !pinnedFileNames.has(fileName)) {
        fontsByFileName.delete(fileName);
        totalBytes -= font.byteLength;
      }
    }
    pinnedFileNames.clear();
  }

  function isPrepared(request: FontRequest): boolean {
    const { fileNames } = assignFiles(request);
    fileNames.forEach(markRecentlyUsed);
    return fileNames.every(isLoaded);
  }

  return {
    isPrepared,
    async prepare(requests) {
      if (activePreparationCount === 0 && requests.every(isPrepared)) {
        return;
      }
      activePreparationCount += 1;
      try {
        await Promise.all(requests.map(loadRequest));
      } finally {
        activePreparationCount -= 1;
        if (activePreparationCount === 0) {
          evictUnpinnedFonts();
        }
      }
    },
    resolveFonts(request) {
      if (!isPrepared(request)) {
        throw new FontNotPreparedError(request.fontId);
      }
      const { graphemes, fileNamesByGrapheme } = assignFiles(request);
      return {
        graphemes: graphemes.map(text => ({
          text,
          font: fontsByFileName.get(fileNamesByGrapheme.get(text) ?? '') ?? null,
        })),
        missingCharacters: [...new Set(graphemes)].filter(
          text =>
            !fileNamesByGrapheme.has(text) && !isWhitespace(text) && !isInvisibleCharacter(text),
        ),
        isFontMissing: chains.memo(request.fontId).isFontMissing,
      };
    },
  };
}
