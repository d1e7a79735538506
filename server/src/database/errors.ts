import pg from 'pg';

/** SQLSTATE: connection exception, too many connections, server shutdown. */
const CONNECTION_ERROR_CODE = /^(08...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when)|is not queryable$/;

export function isConnectionError(error: Error & { code?: string }): boolean {
  return (
    CONNECTION_ERROR_CODE.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** PostgreSQL cannot store U+0000 in `text` or `jsonb`. */
export function isInvalidTextError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code === '22021' || error.code === '22P05');
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
