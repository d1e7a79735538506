import { PDFiumModule } from '@hyzyla/pdfium';
import { ApiError } from '../../http/apiError';

/** PDFium's C API, with the functions that the package exports but does not declare. */
type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> &
  Record<
    | '_FPDF_InitLibrary'
    | '_FPDFFont_GetFontData'
    | '_FPDFFont_GetGlyphWidth'
    | '_FPDFFont_GetIsEmbedded'
    | '_FPDFFormObj_CountObjects'
    | '_FPDFFormObj_GetObject'
    | '_FPDFTextObj_GetFont'
    | '_FPDFTextObj_GetTextRenderMode',
    (...parameters: number[]) => number
  >;

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const CJK_IDEOGRAPH_ONE = 0x4e00;

function loadFirstPage(pdfium: Pdfium, bytes: Uint8Array): number {
  const pointer = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, pointer);
  const document = pdfium._FPDF_LoadMemDocument(pointer, bytes.length, 0);
  if (!document && [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(pdfium._FPDF_GetLastError())) {
    throw new ApiError('pdf_password_protected', 'The PDF is password-protected');
  }
  const page = document && pdfium._FPDF_LoadPage(document, 0);
  if (!page) {
    throw new ApiError('file_corrupt', 'Page 1 of the PDF cannot be loaded');
  }
  return page;
}

/** Tests whether the page has visible text in a CJK font that it lacks. PDFium leaves that blank. */
function hasMissingGlyphs(pdfium: Pdfium, page: number): boolean {
  const resultPointer = pdfium.wasmExports.malloc(4);
  const getResult = () => new DataView(pdfium.HEAPU8.buffer, resultPointer);

  function isMissingCjkFont(font: number) {
    return (
      pdfium._FPDFFont_GetIsEmbedded(font) === 0 &&
      // A Type 3 font is never reported as embedded, but unlike a substitute it has no font data.
      pdfium._FPDFFont_GetFontData(font, 0, 0, resultPointer) === 1 &&
      getResult().getUint32(0, true) > 0 &&
      // Only a CJK font has a full-width advance for an ideograph.
      pdfium._FPDFFont_GetGlyphWidth(font, CJK_IDEOGRAPH_ONE, 1, resultPointer) === 1 &&
      getResult().getFloat32(0, true) > 0.9
    );
  }

  function usesMissingFont(object: number): boolean {
    const children = Array.from({ length: pdfium._FPDFFormObj_CountObjects(object) }, (_, index) =>
      pdfium._FPDFFormObj_GetObject(object, index),
    );
    return (
      children.some(usesMissingFont) ||
      (pdfium._FPDFTextObj_GetTextRenderMode(object) !== FPDF_TEXTRENDERMODE_INVISIBLE &&
        isMissingCjkFont(pdfium._FPDFTextObj_GetFont(object)))
    );
  }

  return Array.from({ length: pdfium._FPDFPage_CountObjects(page) }, (_, index) =>
    pdfium._FPDFPage_GetObject(page, index),
  ).some(usesMissingFont);
}

/** Renders the first page as RGBA with a long edge of `edgePx`. Unpainted paper is transparent. */
export async function renderFirstPdfPage(bytes: Uint8Array, edgePx: number) {
  // Each file has its own instance, so garbage collection frees every handle with its heap.
  const pdfium = (await PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  const page = loadFirstPage(pdfium, bytes);
  if (hasMissingGlyphs(pdfium, page)) {
    throw new ApiError(
      'pdf_fonts_not_embedded',
      'Page 1 uses a font that is not embedded; embed the fonts in the PDF',
    );
  }

  const pageWidth = pdfium._FPDF_GetPageWidth(page);
  const pageHeight = pdfium._FPDF_GetPageHeight(page);
  const scale = edgePx / Math.max(pageWidth, pageHeight);
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));
  const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, 0, 0);
  pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0);
  const flags = FPDF_ANNOT + FPDF_REVERSE_BYTE_ORDER;
  pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  const pointer = pdfium._FPDFBitmap_GetBuffer(bitmap);
  return { width, height, pixels: pdfium.HEAPU8.slice(pointer, pointer + width * height * 4) };
}
