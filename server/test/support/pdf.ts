import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

type PdfDocument = InstanceType<typeof PDFDocument>;

interface PdfOptions {
  size?: [number, number];
  userPassword?: string;
  /** Added to the first page's dictionary. */
  pageEntries?: object;
}

/** Writes a PDF whose pages are 200×20 points unless `size` is given. */
export function createPdf(
  drawPages: (document: PdfDocument) => unknown = document => document.rect(0, 0, 9, 9).fill(),
  { pageEntries, ...options }: PdfOptions = {},
): Promise<Buffer> {
  const document = new PDFDocument({ size: [200, 20], margin: 0, ...options });
  Object.assign(document.page.dictionary.data, pageEntries);
  drawPages(document);
  document.end();
  return buffer(document);
}

function addObject(document: PdfDocument, entries: object, stream?: string) {
  const reference = document.ref(entries);
  reference.end(stream);
  return reference;
}

function addSystemFont(document: PdfDocument) {
  const font = { Type: 'Font', BaseFont: 'MS-Gothic' };
  const FontDescriptor = { Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 4 };
  return addObject(document, {
    ...font,
    Subtype: 'Type0',
    Encoding: '90ms-RKSJ-H',
    DescendantFonts: [{ ...font, Subtype: 'CIDFontType2', FontDescriptor }],
  });
}

/** The font's only glyph has the code 0x61, and stands for あ. */
function addType3Font(document: PdfDocument) {
  return addObject(document, {
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, 0, 1000, 1000],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    FirstChar: 0x61,
    LastChar: 0x61,
    Widths: [1000],
    Encoding: { Differences: [0x61, 'g1'] },
    CharProcs: { g1: addObject(document, {}, '1000 0 d0 0 0 900 900 re f') },
    ToUnicode: addObject(document, {}, '1 beginbfchar <61> <3042> endbfchar'),
  });
}

/** Writes a page with あ. Where the text itself draws nothing, the page also has a picture. */
export function createJapanesePdf(font: 'embedded' | 'type3' | 'missing' | 'invisible') {
  return createPdf(document => {
    if (font === 'embedded') {
      const fontPath = '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
      document.font(createRequire(import.meta.url).resolve(fontPath)).text('あ', 0, 0);
    } else if (font === 'type3') {
      document.page.fonts.Japanese = addType3Font(document);
      document.addContent('BT /Japanese 12 Tf 20 4 Td <61> Tj ET');
    } else {
      document.page.fonts.Japanese = addSystemFont(document);
      const renderMode = font === 'invisible' ? 3 : 0;
      document.addContent(`BT /Japanese 12 Tf ${renderMode} Tr 20 4 Td <82A0> Tj ET`);
      document.rect(0, 0, 9, 9).fill();
    }
  });
}
