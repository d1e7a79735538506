import { updateLayer } from '@surimono/document';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import {
  createShape,
  deliverRequest,
  dropRequest,
  dropResponse,
  SimulatedDevice,
} from './SimulatedDevice';
import { startSyncServer } from './syncServer';

const HOUR_MS = 3_600_000;
const server = await startSyncServer();
afterAll(server.stop);

let member, designId;
let deviceA: SimulatedDevice;
let deviceB: SimulatedDevice;

beforeEach(async () => {
  member = await server.createUser();
  deviceA = await new SimulatedDevice(server, member).launchApp();
  deviceB = await new SimulatedDevice(server, member).launchApp();
  designId = deviceA.createDesign([createShape('base')]);
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
});

test('a stale device that syncs later wins, and the ten layers of the other survive as a conflict copy', async () => {
  const addedIds = Array.from({ length: 10 }, (_, index) => `added-${index}`);
  await deviceA.addShapes(designId, ...addedIds);
  await deviceA.syncDesigns();
  const { document } = await deviceB.workspace.designs.readDesign(designId);
  deviceB.workspace.designs.updateDesign(designId, {
    document: updateLayer(document, 'base', { x: 50 }),
  });
  await deviceB.syncDesigns();
  await deviceA.syncDesigns();

  expect(await deviceA.listDesigns()).toMatchObject([
    { id: designId, title: 'Poster', layerIds: ['base'] },
    { title: 'Poster (conflict copy)', layerIds: ['base', ...addedIds] },
  ]);
  expect(await deviceB.listDesigns()).toEqual(await deviceA.listDesigns());
  expect(deviceB.events).toContainEqual({ type: 'conflictCopy', title: 'Poster' });
});

test('an edit during a slow PUT whose response is lost stays dirty and syncs without a conflict copy', async () => {
  await deviceA.addShapes(designId, 'first');
  deviceA.interceptRequest = async (request, deliver) => {
    if (!request.startsWith('PUT')) {
      return deliver();
    }
    await deviceA.addShapes(designId, 'second');
    return dropResponse(request, deliver);
  };
  await expect(deviceA.syncDesigns()).rejects.toMatchObject({ code: 'no_network' });
  expect(await deviceA.listDesigns()).toMatchObject([{ localDirty: true }]);

  deviceA.interceptRequest = deliverRequest;
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
  for (const device of [deviceA, deviceB]) {
    expect(await device.listDesigns()).toMatchObject([
      { localDirty: false, layerIds: ['base', 'first', 'second'] },
    ]);
  }
});

test('an acknowledgement of an older revision leaves the draft dirty', async () => {
  await deviceA.addShapes(designId, 'first');
  deviceA.interceptRequest = async (request, deliver) => {
    if (request.startsWith('PUT')) {
      await deviceA.addShapes(designId, 'second');
    }
    return deliver();
  };
  await deviceA.syncDesigns();
  expect(await deviceA.listDesigns()).toMatchObject([
    { localDirty: true, layerIds: ['base', 'first', 'second'] },
  ]);
});

test("after a 401, the first member's drafts are hidden from the next member, kept and not uploaded", async () => {
  await deviceA.addShapes(designId, 'unsent');
  await member.post('/auth/logout');
  await expect(deviceA.syncDesigns()).rejects.toMatchObject({ status: 401 });

  const otherMember = await server.createUser();
  await deviceA.launchApp(otherMember);
  await deviceA.syncDesigns();
  expect(await deviceA.listDesigns()).toEqual([]);
  expect((await otherMember.get('/designs')).body.items).toEqual([]);

  await deviceA.launchApp(member);
  expect(await deviceA.listDesigns()).toMatchObject([
    { localDirty: true, layerIds: ['base', 'unsent'] },
  ]);
});

test('an edit of the stored version wins although the clock is an hour behind', async () => {
  deviceB.clockOffsetMs = -HOUR_MS;
  await deviceB.addShapes(designId, 'late');
  await deviceB.syncDesigns();
  await deviceA.syncDesigns();
  expect(await deviceA.listDesigns()).toMatchObject([{ layerIds: ['base', 'late'] }]);
});

test('a design deleted elsewhere stays deleted, and unsynced edits to it become a copy', async () => {
  await deviceB.addShapes(designId, 'unsent');
  deviceA.workspace.designs.deleteDesign(designId);
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
  expect(await deviceB.listDesigns()).toMatchObject([
    { title: 'Poster (conflict copy)', layerIds: ['base', 'unsent'] },
  ]);
  expect((await member.get(`/designs/${designId}`)).status).toBe(404);
  expect(deviceB.events).toContainEqual({ type: 'recovered', title: 'Poster' });
});

test("another device's version waits until the editor closes", async () => {
  const unlockDesign = deviceB.workspace.designs.lockDesign(designId);
  await deviceA.addShapes(designId, 'remote');
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
  expect(await deviceB.listDesigns()).toMatchObject([{ layerIds: ['base'] }]);
  unlockDesign();
  await deviceB.syncDesigns();
  expect(await deviceB.listDesigns()).toMatchObject([{ layerIds: ['base', 'remote'] }]);
});

test('a rename, a favourite and a deletion made offline survive a restart and then sync', async () => {
  deviceA.interceptRequest = dropRequest;
  const newId = deviceA.createDesign();
  deviceA.workspace.designs.updateDesign(newId, { title: 'お品書き' });
  deviceA.workspace.designs.setFavourite(newId, true);
  deviceA.workspace.designs.deleteDesign(designId);
  await expect(deviceA.syncDesigns()).rejects.toMatchObject({ code: 'no_network' });
  await deviceA.launchApp();
  deviceA.interceptRequest = deliverRequest;
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
  expect(await deviceB.listDesigns()).toMatchObject([
    { id: newId, title: 'お品書き', favourite: true },
  ]);
});

test.each([
  [0, ['base']],
  [1, ['base']],
  [2, ['base', 'added']],
])('a kill after %i disk writes of an edit leaves the layers %j', async (writeQuota, layerIds) => {
  deviceA.writeQuota = writeQuota;
  await deviceA.addShapes(designId, 'added');
  await deviceA.workspace.flushWrites();
  deviceA.writeQuota = Infinity;
  await deviceA.launchApp();
  expect(await deviceA.listDesigns()).toMatchObject([{ layerIds }]);
});

test('a failed local write is reported, and the edit still reaches the server', async () => {
  deviceA.writeQuota = 0;
  await deviceA.addShapes(designId, 'added');
  await deviceA.syncDesigns();
  await deviceB.syncDesigns();
  expect(deviceA.events).toContainEqual({ type: 'localWriteFailed' });
  expect(await deviceB.listDesigns()).toMatchObject([{ layerIds: ['base', 'added'] }]);
});

test('autosave starts 3,000 ms after the last change', async ({ onTestFinished }) => {
  const { designs, setBackgroundSync } = deviceA.workspace;
  designs.lockDesign(designId);
  setBackgroundSync(true);
  await deviceA.syncDesigns();
  await deviceA.syncDesigns();
  deviceA.interceptRequest = vi.fn(dropRequest);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    setBackgroundSync(false);
    vi.useRealTimers();
  });

  designs.updateDesign(designId, { title: 'First' });
  await vi.advanceTimersByTimeAsync(2000);
  designs.updateDesign(designId, { title: 'Second' });
  await vi.advanceTimersByTimeAsync(2999);
  expect(deviceA.interceptRequest).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(deviceA.interceptRequest).toHaveBeenCalledWith(
    `PUT /designs/${designId}`,
    expect.anything(),
  );
});

test('a new device has the latest of 45 designs before it asks for the second page of changes', async () => {
  const owner = await server.createUser();
  const oldDevice = await new SimulatedDevice(server, owner).launchApp();
  for (let index = 0; index < 45; index++) {
    oldDevice.clockOffsetMs = (index - 45) * 60_000;
    oldDevice.createDesign([], `Design ${index}`);
  }
  await oldDevice.syncDesigns();

  const newDevice = await new SimulatedDevice(server, owner).launchApp();
  const titlesAtRequests = [];
  newDevice.interceptRequest = (request, deliver) => {
    if (request === 'GET /designs/changes') {
      titlesAtRequests.push(newDevice.listDrafts().map(draft => draft.title));
    }
    return deliver();
  };
  await newDevice.syncDesigns();
  expect(titlesAtRequests[1]).toContain('Design 44');
  expect(await newDevice.listDesigns()).toEqual(await oldDevice.listDesigns());
});
