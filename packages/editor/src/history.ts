import type { DesignDocument } from '@surimono/document';

const MAX_HISTORY_STEPS = 50;

/** Snapshots share every layer that an edit did not replace. */
export interface History {
  document: DesignDocument;
  /** Oldest first. */
  past: readonly DesignDocument[];
  /** Nearest first. */
  future: readonly DesignDocument[];
  /** The document when the open transaction began; null outside a transaction. */
  transactionBase: DesignDocument | null;
}

export function createHistory(document: DesignDocument): History {
  return { document, past: [], future: [], transactionBase: null };
}

function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Compares by value, and serializes only the layers that are not shared. */
function areDocumentsEqual(first: DesignDocument, second: DesignDocument): boolean {
  return (
    first.layers.length === second.layers.length &&
    first.layers.every((layer, index) => areValuesEqual(layer, second.layers[index])) &&
    areValuesEqual({ ...first, layers: [] }, { ...second, layers: [] })
  );
}

export function beginTransaction({ document, past, future, transactionBase }: History): History {
  return { document, past, future, transactionBase: transactionBase ?? document };
}

/** Records the open transaction as one step, unless it left the document as it was. */
export function commitTransaction({ document, past, future, transactionBase }: History): History {
  if (transactionBase === null || areDocumentsEqual(transactionBase, document)) {
    return { document, past, future, transactionBase: null };
  }
  return {
    document,
    past: [...past, transactionBase].slice(-MAX_HISTORY_STEPS),
    future: [],
    transactionBase: null,
  };
}

export function cancelTransaction({ document, past, future, transactionBase }: History): History {
  return { document: transactionBase ?? document, past, future, transactionBase: null };
}

/** Makes `document` current: as part of the open transaction, or else as one step. */
export function recordDocument(history: History, document: DesignDocument): History {
  const edited = { ...beginTransaction(history), document };
  return history.transactionBase === null ? commitTransaction(edited) : edited;
}

export function undoStep(history: History): History {
  const committed = commitTransaction(history);
  const { document, past, future } = committed;
  const previous = past[past.length - 1];
  return previous
    ? { ...committed, document: previous, past: past.slice(0, -1), future: [document, ...future] }
    : committed;
}

export function redoStep(history: History): History {
  const committed = commitTransaction(history);
  const [next, ...future] = committed.future;
  return next
    ? { ...committed, document: next, past: [...committed.past, committed.document], future }
    : committed;
}

function hasUncommittedEdit({ document, transactionBase }: History): boolean {
  return transactionBase !== null && transactionBase !== document;
}

export function canUndo(history: History): boolean {
  return history.past.length > 0 || hasUncommittedEdit(history);
}

export function canRedo(history: History): boolean {
  return history.future.length > 0 && !hasUncommittedEdit(history);
}

/** Applies `transform` to every snapshot, without recording a step. */
export function mapHistory(
  history: History,
  transform: (document: DesignDocument) => DesignDocument,
): History {
  const { transactionBase } = history;
  const document = transform(history.document);
  return {
    document,
    past: history.past.map(snapshot => transform(snapshot)),
    future: history.future.map(snapshot => transform(snapshot)),
    transactionBase:
      transactionBase && (hasUncommittedEdit(history) ? transform(transactionBase) : document),
  };
}
