import { createNodeFontRegistry } from '@surimono/fonts/node';
import { interleaveLists } from '../../interleaveLists';
import type { MaterialDefinition } from '../material';
import { BRUSH_STROKES } from './brushStrokes';
import { defineLettering } from './lettering';
import { defineSeals } from './seals';
import { BRUSH_FONT_ID, WORD_GROUPS } from './words';

/** Loads the Yuji faces and defines the words, brush strokes and seals, best first. */
export async function loadCalligraphy(): Promise<MaterialDefinition[]> {
  // The registry is private, so no later `prepare` call can evict these faces.
  const fonts = createNodeFontRegistry();
  await fonts.prepare(
    WORD_GROUPS.flatMap(({ words }) =>
      words.map(([, text, , , fontId = BRUSH_FONT_ID]) => ({ fontId, text })),
    ),
  );
  const lettering = defineLettering(fonts);
  const letteringLists = [0, 1, 2, 3].map(remainder =>
    lettering.filter((_, index) => index % 4 === remainder),
  );
  return interleaveLists([...letteringLists, BRUSH_STROKES, defineSeals(fonts)]);
}
