import { createMemoryStorage } from '@surimono/dev/memoryStorage';
import { addLayers, createDocument, createLayer, type Layer } from '@surimono/document';
import type { TestUser } from '@surimono/server/test/support/testServer';
import { HttpClient } from '@/api/httpClient';
import type { SyncEvent } from '@/sync/syncContext';
import { openWorkspace, type Workspace } from '@/sync/workspace';
import { createPng, type SyncServer } from './syncServer';

type Interceptor = (request: string, deliver: () => Promise<Response>) => Promise<Response>;

export const deliverRequest: Interceptor = (_request, deliver) => deliver();
export const dropRequest: Interceptor = () => Promise.reject(new Error('disconnected'));
export const dropResponse: Interceptor = (request, deliver) =>
  deliver().then(() => dropRequest(request, deliver));

export const createShape = (id: string) => createLayer('shape', { id, x: 0, y: 0, w: 10, h: 10 });

/** The app's real workspace on an in-memory disk, with a network and a clock that a test controls. */
export class SimulatedDevice {
  workspace!: Workspace;
  readonly events: SyncEvent[] = [];
  readonly disk = createMemoryStorage().disk;
  /** Receives each request as `METHOD /path`. */
  interceptRequest = deliverRequest;
  clockOffsetMs = 0;
  /** How many more writes succeed. */
  writeQuota = Infinity;
  private launchCount = 0;

  constructor(
    private readonly server: SyncServer,
    private member: TestUser,
  ) {}

  /** Starts the app. A running instance is killed: its writes and requests fail from now on. */
  async launchApp(member = this.member) {
    this.member = member;
    this.workspace?.setBackgroundSync(false);
    const launchNumber = ++this.launchCount;
    const isKilled = () => launchNumber !== this.launchCount;
    const storage = createMemoryStorage(this.disk, () => {
      if (isKilled() || this.writeQuota-- <= 0) {
        throw new Error('write failed');
      }
    });
    const fetchResponse = (url, init) =>
      (isKilled() ? dropRequest : this.interceptRequest)(
        `${init.method} ${new URL(url).pathname}`,
        () => fetch(url, init),
      );
    const http = new HttpClient({
      apiUrl: this.server.apiUrl,
      token: member.token,
      fetch: fetchResponse,
      fileTransfer: {
        async uploadFile({ url, headers, path }) {
          const body = new FormData();
          body.append('file', new Blob([await storage.fileStorage.readBytes(path)]), 'upload');
          const response = await fetchResponse(url, { method: 'POST', headers, body });
          return { status: response.status, body: await response.text() };
        },
        async downloadFile({ url, headers, path }) {
          const response = await fetchResponse(url, { method: 'GET', headers });
          if (response.ok) {
            await storage.fileStorage.writeBytes(
              path,
              new Uint8Array(await response.arrayBuffer()),
            );
          }
          return { status: response.status };
        },
      },
    });
    this.workspace = await openWorkspace({
      ...storage,
      userId: member.user.id,
      http,
      getTimeMs: () => Date.now() + this.clockOffsetMs,
      renderThumbnail: () => createPng(4, 4),
    });
    this.workspace.subscribeToEvents(event => isKilled() || this.events.push(event));
    return this;
  }

  createDesign(layers: Layer[] = [], title = 'Poster') {
    const { id, widthPx, heightPx } = this.server.format;
    return this.workspace.designs.createDesign({
      formatId: id,
      variantId: null,
      title,
      document: createDocument({ width: widthPx, height: heightPx, layers }),
    });
  }

  async addShapes(designId: string, ...layerIds: string[]) {
    const { document } = await this.workspace.designs.readDesign(designId);
    this.workspace.designs.updateDesign(designId, {
      document: addLayers(document, layerIds.map(createShape)),
    });
  }

  listDrafts() {
    return [...this.workspace.designs.store.getState().drafts.values()].filter(
      draft => !draft.isDeleted,
    );
  }

  /** Returns what the member sees, ordered by title. */
  async listDesigns() {
    const designs = await Promise.all(
      this.listDrafts().map(({ id }) => this.workspace.designs.readDesign(id)),
    );
    return designs
      .map(({ draft: { id, title, favourite, localDirty }, document }) => ({
        id,
        title,
        favourite,
        localDirty,
        layerIds: document.layers.map(layer => layer.id),
      }))
      .sort(
        (first, second) =>
          first.title.localeCompare(second.title) || first.id.localeCompare(second.id),
      );
  }

  syncDesigns() {
    return this.workspace.syncDesigns();
  }
}
