import type { ProductionFile } from '@surimono/contracts/staff/production';
import { PRINT_DPI, type SizeMm } from '@surimono/document';
import sharp from 'sharp';
import { createCutContour } from './cutContour';
import { createPrintPdf } from './printPdf';
import { chokeCoverage, type Coverage } from './underbase';

export interface PrintProcess {
  printAreaMm: SizeMm;
  /** Printed on the back of a film and cut out, as a tattoo sticker is. */
  isTransfer: boolean;
  hasUnderbase: boolean;
}

/** As on any plate, black marks where the ink goes. */
function encodeUnderbase(coverage: Coverage): Promise<Buffer> {
  const { width, height } = coverage;
  return sharp(chokeCoverage(coverage), { raw: { width, height, channels: 1 } })
    .negate()
    .toColourspace('b-w')
    .withDensity(PRINT_DPI)
    .png()
    .toBuffer();
}

export async function renderProductionFiles({
  renderBytes,
  printAreaMm,
  isTransfer,
  hasUnderbase,
}: PrintProcess & { renderBytes: Uint8Array }) {
  const { data, info } = await sharp(renderBytes)
    .flop(isTransfer)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const artwork = sharp(data, { raw: { ...size, channels: 4 } });
  const coverage = {
    ...size,
    data: await artwork.clone().extractChannel('alpha').raw().toBuffer(),
  };
  const png = await artwork.withIccProfile('srgb').withDensity(PRINT_DPI).png().toBuffer();
  const cutLines = isTransfer ? createCutContour(coverage) : [];
  const files: { kind: ProductionFile['kind']; bytes: Uint8Array }[] = [
    { kind: 'png', bytes: png },
    { kind: 'pdf', bytes: await createPrintPdf({ png, size, printAreaMm, cutLines }) },
  ];
  if (hasUnderbase) {
    files.push({ kind: 'underbase', bytes: await encodeUnderbase(coverage) });
  }
  return files;
}
