type DocumentErrorCode =
  'invalid_document' | 'unsupported_schema_version' | 'document_too_large' | 'too_many_layers';

/** A document, or an edit of one, that breaks the schema or a limit. */
export class DocumentError extends Error {
  readonly code: DocumentErrorCode;

  constructor(code: DocumentErrorCode, message: string) {
    super(message);
    this.name = 'DocumentError';
    this.code = code;
  }
}
