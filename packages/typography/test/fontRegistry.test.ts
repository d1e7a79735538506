import { FONT_FACES } from '@surimono/fonts';
import { loadFontFile } from '@surimono/fonts/node';
import { describe, expect, it } from 'vitest';
import { createFontRegistry, FontNotPreparedError, layoutText } from '../src';
import { createTextLayer } from './layoutFixtures';

function createRecordingRegistry(options = {}) {
  const loadedFileNames = [];
  const fonts = createFontRegistry({
    faces: FONT_FACES,
    loadFontFile: fileName => {
      loadedFileNames.push(fileName);
      return loadFontFile(fileName);
    },
    ...options,
  });
  return { fonts, loadedFileNames };
}

describe('font registry', () => {
  it('loads the fallback and emoji files only when the text needs them', async () => {
    const { fonts, loadedFileNames } = createRecordingRegistry();
    await fonts.prepare([{ fontId: 'oswald-700', text: 'Summer 2027' }]);
    expect(loadedFileNames).toEqual(['oswald-700.ttf']);
    expect(fonts.isPrepared({ fontId: 'oswald-700', text: 'Winter' })).toBe(true);
    expect(fonts.isPrepared({ fontId: 'oswald-700', text: '夏' })).toBe(false);

    await fonts.prepare([{ fontId: 'oswald-700', text: '夏🎆' }]);
    expect(loadedFileNames).toEqual(['oswald-700.ttf', 'noto-sans-jp-700.ttf', 'emoji.ttf']);
  });

  it('reads a file once for concurrent requests', async () => {
    const { fonts, loadedFileNames } = createRecordingRegistry();
    await Promise.all(['A', 'B'].map(text => fonts.prepare([{ fontId: 'oswald-400', text }])));
    expect(loadedFileNames).toEqual(['oswald-400.ttf']);
  });

  it('throws on a layout before prepare', () => {
    const { fonts } = createRecordingRegistry();
    expect(() => layoutText(createTextLayer({ text: '祭' }), fonts)).toThrow(FontNotPreparedError);
  });

  it('evicts unused fonts beyond maxBytes, but none that overlapping calls need', async () => {
    const { fonts } = createRecordingRegistry({ maxBytes: 1 });
    const requests = ['oswald-400', 'lobster-400', 'abel-400'].map(fontId => ({
      fontId,
      text: 'A',
    }));
    await fonts.prepare([requests[0]]);
    await Promise.all([fonts.prepare([requests[1]]), fonts.prepare([requests[2]])]);
    expect(requests.map(fonts.isPrepared)).toEqual([false, true, true]);
  });

  it('names the face whose file cannot be read, and retries on the next call', async () => {
    const results = [() => Promise.reject(new Error('EIO')), loadFontFile];
    const { fonts } = createRecordingRegistry({ loadFontFile: name => results.shift()(name) });
    const request = { fontId: 'oswald-400', text: 'A' };
    await expect(fonts.prepare([request])).rejects.toMatchObject({
      name: 'FontLoadError',
      fontId: 'oswald-400',
    });
    await fonts.prepare([request]);
    expect(fonts.isPrepared(request)).toBe(true);
  });

  it('gives the same layout from a cold and a warm registry', async () => {
    const layer = createTextLayer({ text: 'Tōkyō 髙﨑♡ 👧🏽', fontId: 'playfair-display-700' });
    const coldFonts = createRecordingRegistry().fonts;
    const warmFonts = createRecordingRegistry().fonts;
    await warmFonts.prepare([{ fontId: 'noto-sans-jp-700', text: '髙ō🎆' }]);
    await Promise.all([coldFonts.prepare([layer]), warmFonts.prepare([layer])]);
    expect(layoutText(layer, coldFonts)).toEqual(layoutText(layer, warmFonts));
  });
});
