import { artworkSchema } from '@surimono/document';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { convertArtworkToSvg } from '../../src/modules/artwork/convertArtworkToSvg';
import { convertSvgToArtwork } from '../../src/modules/artwork/convertSvgToArtwork';
import { SvgConversionError } from '../../src/modules/artwork/svgConversionError';

const NAMESPACES = 'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"';
const SQUARE = '<rect width="50" height="50"/>';
const wrapSvg = body =>
  `<svg ${NAMESPACES} width="100" height="100" viewBox="0 0 100 100">${body}</svg>`;

async function countDifferentSamples(svgText) {
  const [expected, actual] = await Promise.all(
    [svgText, convertArtworkToSvg(convertSvgToArtwork(svgText), 100)].map(text =>
      sharp(Buffer.from(text)).resize(100, 100).flatten({ background: '#808080' }).raw().toBuffer(),
    ),
  );
  return expected.filter((value, index) => Math.abs(value - actual[index]) > 48).length;
}

const ILLUSTRATOR_FILE = `<?xml version="1.0" encoding="utf-8"?>
<!DOCTYPE svg [<!ENTITY ns_ai "http://ns.adobe.com/AdobeIllustrator/10.0/">]>
<svg ${NAMESPACES} id="レイヤー_1" xmlns:i="&ns_ai;" x="0px" y="0px" viewBox="0 0 100 100"
  style="enable-background:new 0 0 100 100;" xml:space="preserve">
<style type="text/css">.st0{fill:#E60012;}.st1,.st2{fill:none;stroke:#036EB8;stroke-miterlimit:10;}
.st2{stroke-width:6px;stroke-linecap:round}.st3{clip-path:url(#SVGID_2_);}</style>
<switch><foreignObject requiredExtensions="&ns_ai;" width="1" height="1"/><g i:extraneous="self">
<defs><rect id="SVGID_1_" width="100" height="100"/></defs>
<clipPath id="SVGID_2_"><use xlink:href="#SVGID_1_" style="overflow:visible;"/></clipPath>
<g class="st3"><circle class="st0" fill="lime" cx="40" cy="40" r="30"/></g>
<polyline class="st2" points="10,90 50,60 90,90 "/><line class="st1" x2="90" y2="20"/></g></switch></svg>`;

const INKSCAPE_FILE = `<svg ${NAMESPACES} width="50mm" height="50mm" viewBox="-10 -10 50 50"
  xmlns:sodipodi="http://sodipodi.sourceforge.net/DTD/sodipodi-0.dtd"><sodipodi:namedview id="base"/>
<defs><linearGradient id="swatch"><stop style="stop-color:#008080;stop-opacity:1" offset="0"/></linearGradient>
<linearGradient id="instance" xlink:href="#swatch"/></defs>
<g transform="translate(-20,-30)"><ellipse cx="35" cy="45" rx="15" ry="10"
 style="fill:url(#instance);stroke:#000000;stroke-width:4;stroke-dasharray:none;paint-order:markers stroke fill;marker:none;vector-effect:none;mix-blend-mode:normal"/></g>
<g style="display:none"><text>Guide</text></g></svg>`;

const FIGMA_FILE = `<svg width="100" height="100" viewBox="0 0 100 100" fill="none" ${NAMESPACES}>
<g clip-path="url(#clip0)"><path fill-rule="evenodd" clip-rule="evenodd" d="M-9 5H95V95H-9ZM30 30H70V70H30Z" fill="#7B61FF"/>
<rect opacity="0.4" x="20" y="20" width="60" height="30" rx="40" fill="white"/></g>
<defs><clipPath id="clip0"><rect width="100" height="100" fill="white"/></clipPath></defs></svg>`;

const SYMBOL_FILE = wrapSvg(
  '<symbol id="dot" viewBox="-5 -5 10 10"><circle r="4" fill="currentColor"/></symbol>' +
    '<use href="#dot" width="40" height="60" color="tomato"/>' +
    '<use xlink:href="#dot" x="50" y="10" width="30" height="30" transform="rotate(20)"/>',
);

describe('convertSvgToArtwork', () => {
  it.each([
    ['an Illustrator file', ILLUSTRATOR_FILE, ['#E60012', '#036EB8']],
    ['an Inkscape file', INKSCAPE_FILE, ['#000000', '#008080']],
    ['a Figma file', FIGMA_FILE, ['#7B61FF', '#FFFFFF']],
    ['symbol instances', SYMBOL_FILE, ['#FF6347', '#000000']],
  ])('draws the same pixels as %s', async (_title, svgText, expectedPalette) => {
    expect(convertSvgToArtwork(svgText).palette).toEqual(expectedPalette);
    expect(await countDifferentSamples(svgText)).toBe(0);
  });

  it('gives every spelling and opacity of a color one palette entry', () => {
    const fills = ['red', '#f00', 'rgb(255,0,0)', 'rgba(255,0,0,0.5)'];
    const body = fills.map(fill => `<circle r="9" fill="${fill}"/>`).join('');
    const { palette, paths } = convertSvgToArtwork(`\uFEFF${wrapSvg(body)}`);
    expect(palette).toEqual(['#FF0000']);
    expect(paths.map(path => path.opacity)).toEqual([undefined, undefined, undefined, 0.5]);
  });

  it.each([
    ['text', '<text>祭</text>'],
    ['embedded images', '<image href="data:image/png;base64,"/>'],
    ['<script>', '<script>0</script>'],
    [
      'gradients',
      '<linearGradient id="a"><stop/><stop/></linearGradient><circle r="5" fill="url(#a)"/>',
    ],
    ['pattern fills', '<pattern id="a"/><circle r="5" fill="url(#a)"/>'],
    ['filters', `<g style="filter:url(#a)">${SQUARE}</g>`],
    ['masks', `<g mask="url(#a)">${SQUARE}</g>`],
    ['blend modes', `<g style="mix-blend-mode:multiply">${SQUARE}</g>`],
    [
      'clipping paths',
      `<clipPath id="a"><circle r="60"/></clipPath><g clip-path="url(#a)">${SQUARE}</g>`,
    ],
    [
      'clipping paths',
      `<clipPath id="a"><rect width="9" height="9"/></clipPath><g clip-path="url(#a)">${SQUARE}</g>`,
    ],
    ['dashed strokes', '<path d="M0 0H9" stroke="red" stroke-dasharray="2 1"/>'],
    ['stretched or skewed strokes', '<path d="M0 0H9" stroke="red" transform="scale(1 3)"/>'],
    ['group opacity', `<g opacity=".5">${SQUARE}${SQUARE}</g>`],
    ['references to other files', '<use href="other.svg#a"/>'],
  ])('refuses %s by name', (feature, body) => {
    expect(() => convertSvgToArtwork(wrapSvg(body))).toThrow(`Unsupported SVG feature: ${feature}`);
  });

  it.each([
    ['an empty file', '', 'root element'],
    ['a cut-off file', FIGMA_FILE.slice(0, 200), 'Invalid SVG'],
    ['a file without a size', `<svg>${SQUARE}</svg>`, 'positive size'],
    ['a blank drawing', wrapSvg(''), 'no visible shapes'],
    ['malformed path data', wrapSvg('<path d="M0 0L1"/>'), 'malformed path data'],
    ['an infinite coordinate', wrapSvg('<path d="M0 0L1e999 1"/>'), 'out of range'],
  ])('refuses %s', (_title, svgText, expectedMessage) => {
    expect(() => convertSvgToArtwork(svgText)).toThrow(expectedMessage);
  });

  const repeatMarkup = (length, createMarkup) =>
    Array.from({ length }, (_, index) => createMarkup(index)).join('');
  const useExpansion = repeatMarkup(
    20,
    index => `<g id="g${index + 1}">${`<use href="#g${index}"/>`.repeat(9)}</g>`,
  );

  it.each([
    ['4000000 characters', wrapSvg(' '.repeat(4_000_000))],
    ['64 nesting levels', wrapSvg('<g>'.repeat(5000) + '</g>'.repeat(5000))],
    ['64 nesting levels', wrapSvg('<g id="a"><use href="#a"/></g>')],
    ['20000 elements', wrapSvg(`<g id="g0"/>${useExpansion}`)],
    ['32 colors', wrapSvg(repeatMarkup(33, index => `<circle r="1" fill="rgb(${index},0,0)"/>`))],
    [
      'bytes of path data',
      wrapSvg(`<path id="a" d="M0 0${'l1 1'.repeat(9000)}"/>${'<use href="#a"/>'.repeat(99)}`),
    ],
    [
      'nested XML entities',
      `<!DOCTYPE svg [<!ENTITY a "x"><!ENTITY b "&a;&a;">]>${wrapSvg('&b;')}`,
    ],
  ])('stops at %s', (expectedMessage, svgText) => {
    expect(() => convertSvgToArtwork(svgText)).toThrow(expectedMessage);
  });
});

describe('convertSvgToArtwork properties', () => {
  const length = fc.integer({ min: 5, max: 60 });
  const shape = fc
    .tuple(length, length, length, length)
    .chain(([x, y, width, height]) =>
      fc.constantFrom(
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" ry="${x / 4}"/>`,
        `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}"/>`,
        `<polygon points="${x},${y} ${width},90 90,${height}"/>`,
        `<path d="M${x} ${y}q${width} 0 9 ${height}t-20 5a${width} ${height} 30 1 0 9 9z"/>`,
      ),
    );
  const transform = length.chain(value =>
    fc.constantFrom(
      `rotate(${value} 50 50)`,
      `translate(${value / 2}) scale(.7 1.2)`,
      `skewX(${value / 2})`,
      'matrix(-1,0,0,1,100,0)',
    ),
  );
  const group = fc
    .tuple(shape, transform, transform, fc.constantFrom('navy', '#fc0', 'rgba(255,0,0,.6)'))
    .map(
      ([markup, outer, inner, fill]) =>
        `<g transform="${outer}" style="fill:${fill}"><g transform="${inner}">${markup}</g></g>`,
    );

  it('matches librsvg on random shapes under nested transforms', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(group, { minLength: 1, maxLength: 4 }), async groups => {
        expect(await countDifferentSamples(wrapSvg(groups.join('')))).toBeLessThan(10);
      }),
      { seed: 2027, numRuns: 60 },
    );
  });

  it('returns valid artwork or a conversion error for a corrupted file', () => {
    const file = fc.constantFrom(ILLUSTRATOR_FILE, INKSCAPE_FILE, FIGMA_FILE, SYMBOL_FILE);
    const isHandled = svgText => {
      try {
        return artworkSchema.safeParse(convertSvgToArtwork(svgText)).success;
      } catch (error) {
        return error instanceof SvgConversionError;
      }
    };
    fc.assert(
      fc.property(file, fc.nat(900), fc.nat(8), fc.string(), (text, index, count, insertion) => {
        expect(isHandled(text.slice(0, index) + insertion + text.slice(index + count))).toBe(true);
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});
