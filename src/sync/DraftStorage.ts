import { parseDocument, type DesignDocument } from '@surimono/document';
import { createStore } from 'zustand/vanilla';
import { draftSchema, type Draft } from './draft';
import { readJsonFile } from './readJsonFile';
import { SerialTask } from './SerialTask';
import type { SyncContext } from './syncContext';

/** A single edit is written at once; the updates of a slider drag are written this far apart. */
const MIN_WRITE_INTERVAL_MS = 250;

/**
 * Drafts in memory and on disk. Each document version has its own file, which is written before
 * the record that names it, so an interrupted write leaves the previous version whole.
 */
export class DraftStorage {
  readonly store = createStore(() => ({
    drafts: new Map() as ReadonlyMap<string, Draft>,
    hasWriteFailed: false,
  }));
  private readonly writer = new SerialTask(() => this.writePendingDrafts());
  private readonly pendingIds = new Set<string>();
  private readonly unwrittenDocuments = new Map<string, DesignDocument>();
  private readonly writtenDocumentIds = new Map<string, string>();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private lastWriteTimeMs = 0;

  constructor(private readonly context: SyncContext) {}

  async loadDrafts(): Promise<void> {
    const { keyValueStorage } = this.context;
    const keys = (await keyValueStorage.getAllKeys()).filter(key =>
      key.startsWith(this.getKey('')),
    );
    const drafts = Object.values(await keyValueStorage.getMany(keys)).flatMap(json =>
      json ? draftSchema.parse(JSON.parse(json)) : [],
    );
    drafts.forEach(draft => this.writtenDocumentIds.set(draft.id, draft.documentId));
    this.store.setState({ drafts: new Map(drafts.map(draft => [draft.id, draft])) });
  }

  getDraft(designId: string): Draft | undefined {
    return this.store.getState().drafts.get(designId);
  }

  listDrafts(): Draft[] {
    return [...this.store.getState().drafts.values()];
  }

  /** Returns the current draft with its document, or undefined if there is none. */
  async readDraft(
    designId: string,
  ): Promise<{ draft: Draft; document: DesignDocument } | undefined> {
    const documentId = this.getDraft(designId)?.documentId;
    if (!documentId) {
      return undefined;
    }
    const [result] = await Promise.allSettled([
      this.unwrittenDocuments.get(designId) ?? this.readDocumentFile(documentId),
    ]);
    const draft = this.getDraft(designId);
    if (draft?.documentId !== documentId) {
      return this.readDraft(designId);
    }
    if (result.status === 'rejected') {
      throw result.reason;
    }
    if (!result.value) {
      // The next sync replaces it with the server's version.
      this.patchDraft(designId, {
        localDirty: false,
        isStale: true,
        baseUpdatedAt: null,
        refusal: null,
      });
      throw new Error(`The document file of design ${designId} is damaged`);
    }
    return { draft, document: result.value };
  }

  /** `document` is required when `draft.documentId` is new. */
  putDraft(draft: Draft, document?: DesignDocument): void {
    if (document) {
      this.unwrittenDocuments.set(draft.id, document);
    }
    this.scheduleWrite(draft.id);
    this.store.setState(({ drafts }) => ({ drafts: new Map(drafts).set(draft.id, draft) }));
  }

  patchDraft(designId: string, changes: Partial<Draft>): void {
    const draft = this.getDraft(designId);
    if (draft) {
      this.putDraft({ ...draft, ...changes });
    }
  }

  removeDraft(designId: string): void {
    const drafts = new Map(this.store.getState().drafts);
    drafts.delete(designId);
    this.unwrittenDocuments.delete(designId);
    this.scheduleWrite(designId);
    this.store.setState({ drafts });
  }

  /** Writes every pending change now, and returns whether all of them are on disk. */
  async flushWrites(): Promise<boolean> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    this.lastWriteTimeMs = Date.now();
    await this.writer.requestRun();
    return !this.store.getState().hasWriteFailed;
  }

  private scheduleWrite(designId: string) {
    this.pendingIds.add(designId);
    const elapsedMs = Math.abs(Date.now() - this.lastWriteTimeMs);
    this.writeTimer ??= setTimeout(
      () => this.flushWrites(),
      Math.max(0, MIN_WRITE_INTERVAL_MS - elapsedMs),
    );
  }

  private async writePendingDrafts() {
    const designIds = [...this.pendingIds];
    this.pendingIds.clear();
    const results = await Promise.allSettled(designIds.map(designId => this.writeDraft(designId)));
    const failedIds = designIds.filter((_, index) => results[index]?.status === 'rejected');
    failedIds.forEach(designId => this.pendingIds.add(designId));
    const hasWriteFailed = failedIds.length > 0;
    if (hasWriteFailed !== this.store.getState().hasWriteFailed) {
      this.store.setState({ hasWriteFailed });
      if (hasWriteFailed) {
        this.context.emitEvent({ type: 'localWriteFailed' });
      }
    }
  }

  private async writeDraft(designId: string) {
    const { fileStorage, keyValueStorage } = this.context;
    const draft = this.getDraft(designId);
    const document = this.unwrittenDocuments.get(designId);
    const previousDocumentId = this.writtenDocumentIds.get(designId);
    if (draft) {
      if (document) {
        await fileStorage.writeText(
          this.getDocumentPath(draft.documentId),
          JSON.stringify(document),
        );
      }
      await keyValueStorage.setItem(this.getKey(designId), JSON.stringify(draft));
      this.writtenDocumentIds.set(designId, draft.documentId);
      if (this.getDraft(designId)?.documentId === draft.documentId) {
        this.unwrittenDocuments.delete(designId);
      }
    } else {
      await keyValueStorage.removeItem(this.getKey(designId));
      this.writtenDocumentIds.delete(designId);
    }
    if (previousDocumentId && previousDocumentId !== draft?.documentId) {
      await fileStorage.removePath(this.getDocumentPath(previousDocumentId));
    }
  }

  private async readDocumentFile(documentId: string) {
    const json = await readJsonFile(this.context, this.getDocumentPath(documentId));
    return json === undefined ? null : parseDocument(json);
  }

  private getKey(designId: string) {
    return `${this.context.rootPath}/drafts/${designId}`;
  }

  private getDocumentPath(documentId: string) {
    return `${this.context.rootPath}/documents/${documentId}.json`;
  }
}
