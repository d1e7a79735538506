import pg from 'pg';

/** SQLSTATE: connection exception, too many connections, server shutdown. */
const CONNECTION_ERROR_CODE =
  /^(08...|53300|57P0.|EAI_AGAIN|ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|ENOTFOUND|EPIPE|ETIMEDOUT)$/;
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when)|is not queryable$/;

export function isConnectionError(error: Error & { code?: string }): boolean {
  return (
    CONNECTION_ERROR_CODE.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** The server has not answered within node-postgres's `query_timeout`. */
export function isReadTimeout(error: Error): boolean {
  return error.message === 'Query read timeout';
}

export function isQueryTimeout(error: Error & { code?: string }): boolean {
  return error.code === '57014' || isReadTimeout(error);
}

/** SQLSTATE class 22: a value is malformed or out of range. */
export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && Boolean(error.code?.startsWith('22'));
}

/** A migration has changed the columns of a statement that the connection had prepared. */
export function isStalePlanError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** PostgreSQL cannot store U+0000 in `text` or `jsonb`. */
export function isInvalidTextError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code === '22021' || error.code === '22P05');
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
