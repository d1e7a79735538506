import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

/** Reads the multipart field `file`, refusing one that is missing, empty or over the limit. */
export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  function rejectMalformedBody(): never {
    throw new ApiError(
      'invalid_request',
      'Expected a complete multipart body with the field "file"',
    );
  }

  const part = await request.file({ throwFileSizeLimit: false }).catch(rejectMalformedBody);
  if (part?.fieldname !== 'file') {
    rejectMalformedBody();
  }
  const bytes = await part.toBuffer().catch(rejectMalformedBody);
  if (part.file.truncated) {
    const limit = `${MAX_UPLOAD_BYTES / 2 ** 20} MB`;
    throw new ApiError('file_too_large', `file exceeds the limit of ${limit}`);
  }
  if (bytes.length === 0) {
    throw new ApiError('file_empty', 'file is empty');
  }
  return bytes;
}
