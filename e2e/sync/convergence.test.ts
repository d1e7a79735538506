import { addLayers } from '@surimono/document';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  createShape,
  deliverRequest,
  dropRequest,
  dropResponse,
  SimulatedDevice,
} from './SimulatedDevice';
import { startSyncServer } from './syncServer';

const STEP_COUNT = 100;
const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEED_COUNT ?? 20) },
  (_, index) => index + 1,
);
const ACTIONS = [
  'create',
  'edit',
  'edit',
  'edit',
  'edit',
  'close',
  'rename',
  'favourite',
  'delete',
  'sync',
  'sync',
  'sync',
  'faultySync',
  'faultySync',
  'deliverDelayed',
  'restart',
  'skewClock',
];
const stepArbitrary = fc.noBias(
  fc.record({ deviceIndex: fc.nat(1), action: fc.constantFrom(...ACTIONS), choice: fc.nat(999) }),
);

const server = await startSyncServer();
afterAll(server.stop);

/** Drives a device as a member would. Each edit adds a layer, which `expectedLayerIds` tracks. */
function createActor(device: SimulatedDevice, expectedLayerIds: Set<string>) {
  const delayedRequests = [];
  let editor;
  const chooseDraft = choice =>
    device.listDrafts()[choice % Math.min(2, device.listDrafts().length)];

  const actor = {
    create: () => device.createDesign(),
    async edit(choice) {
      const { designs } = device.workspace;
      const draft = chooseDraft(choice);
      if (!draft) {
        return;
      }
      // Like the real editor, this keeps its own copy of the document while it is open.
      editor ??= {
        unlockDesign: designs.lockDesign(draft.id),
        ...(await designs.readDesign(draft.id)),
      };
      const layer = createShape(crypto.randomUUID());
      editor.document = addLayers(editor.document, [layer]);
      designs.updateDesign(editor.draft.id, { document: editor.document });
      expectedLayerIds.add(layer.id);
      await device.workspace.flushWrites();
    },
    close() {
      editor?.unlockDesign();
      editor = undefined;
    },
    rename: choice =>
      device.workspace.designs.updateDesign(chooseDraft(choice)?.id, { title: `Title ${choice}` }),
    favourite: choice =>
      device.workspace.designs.setFavourite(chooseDraft(choice)?.id, choice < 700),
    async delete(choice) {
      actor.close();
      const draft = chooseDraft(choice);
      if (draft) {
        // A deletion discards only the layers that this device has synced.
        const { document } = await device.workspace.designs.readDesign(draft.id);
        document.layers.forEach(layer => expectedLayerIds.delete(layer.id));
        device.workspace.designs.deleteDesign(draft.id);
      }
    },
    sync: () => device.syncDesigns(),
    async faultySync(choice) {
      const delayRequest = (request, deliver) => {
        delayedRequests.push(deliver);
        return dropRequest(request, deliver);
      };
      const applyFault = [deliverRequest, dropRequest, dropResponse, delayRequest][choice % 4];
      device.interceptRequest = async (request, deliver) => {
        if (choice % 3 === 0) {
          await actor.edit(choice);
        }
        return /^(PUT|DELETE)/.test(request) || choice < 200
          ? applyFault(request, deliver)
          : deliver();
      };
      await device.syncDesigns().catch(error => expect(error.code).toBe('no_network'));
      device.interceptRequest = deliverRequest;
    },
    deliverDelayed: () => delayedRequests.pop()?.(),
    async restart() {
      editor = undefined;
      await device.launchApp();
    },
    skewClock: choice => (device.clockOffsetMs = (choice - 500) * 60_000),
  };
  return actor;
}

test.each(SEEDS)('two faulty devices converge with no lost edit, seed %i', async seed => {
  const member = await server.createUser();
  const launchDevice = () => new SimulatedDevice(server, member).launchApp();
  const devices = [await launchDevice(), await launchDevice()];
  const expectedLayerIds = new Set<string>();
  const actors = devices.map(device => createActor(device, expectedLayerIds));

  actors[0].create();
  await actors[0].sync();
  await actors[1].sync();
  for (const { deviceIndex, action, choice } of fc.sample(stepArbitrary, {
    seed,
    numRuns: STEP_COUNT,
  })) {
    await actors[deviceIndex][action](choice);
  }
  actors.forEach(actor => actor.close());
  const newDevice = await launchDevice();
  for (const device of [...devices, ...devices, newDevice]) {
    await device.syncDesigns();
  }

  const storedDesigns = await newDevice.listDesigns();
  expect(await devices[0].listDesigns()).toEqual(storedDesigns);
  expect(await devices[1].listDesigns()).toEqual(storedDesigns);
  const storedLayerIds = storedDesigns.flatMap(design => design.layerIds);
  expect([...expectedLayerIds].filter(layerId => !storedLayerIds.includes(layerId))).toEqual([]);
});
