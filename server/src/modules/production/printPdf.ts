import {
  BLEED_MM,
  MM_PER_INCH,
  POINTS_PER_INCH,
  type Point,
  type SizeMm,
  type SizePx,
} from '@surimono/document';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

declare global {
  namespace PDFKit {
    interface PDFDocument {
      /** Documented by pdfkit, and missing from its type definitions. */
      addSpotColor(
        name: string,
        cyan: number,
        magenta: number,
        yellow: number,
        black: number,
      ): this;
    }
  }
}

interface PrintPdfInput {
  /** The artwork with its bleed. */
  png: Buffer;
  size: SizePx;
  printAreaMm: SizeMm;
  /** In pixels of `png`. */
  cutLines: Point[][];
}

/** The spot color name that cutting plotters' RIP software reads as the cut path. */
const CUT_COLOR_NAME = 'CutContour';

const convertMmToPoints = (lengthMm: number) => (lengthMm / MM_PER_INCH) * POINTS_PER_INCH;

function drawCutLines(pdf: PDFKit.PDFDocument, cutLines: Point[][], scale: Point): void {
  // Without overprint, the line would knock a gap out of the ink beneath it.
  const overprintState = pdf.ref({ Type: 'ExtGState', OP: true, op: true, OPM: 1 });
  overprintState.end(undefined);
  pdf.page.ext_gstates.Overprint = overprintState;
  pdf.addContent('/Overprint gs');
  pdf.addSpotColor(CUT_COLOR_NAME, 0, 100, 0, 0).strokeColor(CUT_COLOR_NAME).lineWidth(0.25);
  for (const line of cutLines) {
    pdf.polygon(...line.map(({ x, y }) => [x * scale.x, y * scale.y])).stroke();
  }
}

/** Creates one page at physical size. Its BleedBox is the page, and its TrimBox the print area. */
export function createPrintPdf({
  png,
  size,
  printAreaMm,
  cutLines,
}: PrintPdfInput): Promise<Buffer> {
  const bleed = convertMmToPoints(BLEED_MM);
  const width = convertMmToPoints(printAreaMm.w) + 2 * bleed;
  const height = convertMmToPoints(printAreaMm.h) + 2 * bleed;
  const pdf = new PDFDocument({
    size: [width, height],
    margin: 0,
    pdfVersion: '1.4',
    info: { Creator: 'Surimono' },
  });
  Object.assign(pdf.page.dictionary.data, {
    BleedBox: [0, 0, width, height],
    TrimBox: [bleed, bleed, width - bleed, height - bleed],
  });
  pdf.image(png, 0, 0, { width, height });
  if (cutLines.length > 0) {
    drawCutLines(pdf, cutLines, { x: width / size.width, y: height / size.height });
  }
  pdf.end();
  return buffer(pdf);
}
