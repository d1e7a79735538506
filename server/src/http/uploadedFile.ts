import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

/** Room for the multipart boundaries and any other fields. */
const ENVELOPE_BYTES = 1024 * 1024;

function rejectMalformedBody(): never {
  throw new ApiError('invalid_request', 'Expected a complete multipart body with the field "file"');
}

function rejectOversizedFile(): never {
  throw new ApiError(
    'file_too_large',
    `file exceeds the limit of ${MAX_UPLOAD_BYTES / 2 ** 20} MB`,
  );
}

/** Reads the multipart field `file`, refusing one that is missing, empty or over the limit. */
export async function readUploadedChunks(request: FastifyRequest): Promise<Buffer[]> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + ENVELOPE_BYTES) {
    rejectOversizedFile();
  }
  const part = await request.file({ throwFileSizeLimit: false }).catch(rejectMalformedBody);
  if (part?.fieldname !== 'file') {
    rejectMalformedBody();
  }
  // Past the limit, the parser discards bytes until the body ends, which a chunked one need not do.
  const limitEvent = new Promise<null>(resolve => part.file.once('limit', () => resolve(null)));
  const chunks = await Promise.race([part.file.toArray(), limitEvent]).catch(rejectMalformedBody);
  if (!chunks || part.file.truncated) {
    rejectOversizedFile();
  }
  if (part.file.bytesRead === 0) {
    throw new ApiError('file_empty', 'file is empty');
  }
  return chunks;
}

export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  return Buffer.concat(await readUploadedChunks(request));
}
