import type { ProductionSet } from '@surimono/contracts/staff/production';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Storage } from '../../adapters/storage';

/** Streams a ZIP with one directory per order, opening one stored file at a time. */
export function createArchiveStream(
  storage: Storage,
  sets: (ProductionSet & { orderNumber: string })[],
): Readable {
  const zipFile = new ZipFile();
  let sourceStream: Readable | undefined;
  const outputStream = pipeline(zipFile.outputStream, new PassThrough(), () =>
    sourceStream?.destroy(),
  );
  // Destroying the response makes the download fail, instead of saving an incomplete archive.
  const abortArchive = (error: Error) => outputStream.destroy(error);
  zipFile.on('error', abortArchive);

  async function openSource(storagePath: string): Promise<Readable> {
    const file = await storage.openFile(storagePath);
    if (!file) {
      throw new Error(`No file has storage path ${storagePath}`);
    }
    sourceStream = file.stream.on('error', abortArchive);
    return outputStream.destroyed ? sourceStream.destroy() : sourceStream;
  }

  for (const { orderNumber, files } of sets) {
    for (const { fileName, storagePath } of files) {
      // PNG and PDF content is compressed already.
      zipFile.addReadStreamLazy(
        `${orderNumber}/${fileName}`,
        { compress: false },
        provideStream => {
          openSource(storagePath).then(stream => provideStream(null, stream), abortArchive);
        },
      );
    }
  }
  zipFile.end();
  return outputStream;
}
