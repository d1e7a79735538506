import type { SaveDesignRequest, SaveDesignResponse } from '@surimono/contracts/designs';
import { type DesignDocument, MAX_DOCUMENT_BYTES } from '@surimono/document';
import type { Database, Transaction } from '../../database/connection';
import { isConstraintViolation } from '../../database/errors';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import { isCatalogPath } from '../media/paths';
import { requireUpload, requireUploads } from '../uploads/repository';
import { getContentKey, hasDiverged, storeConflictCopy } from './conflicts';
import {
  allocateChangeNumber,
  type DesignKey,
  type DesignRow,
  findDesign,
  findTombstone,
  toDesign,
  writeDesign,
} from './repository';

interface SaveOutcome {
  /** Undefined if the design is deleted. */
  currentVersion: DesignRow | undefined;
  conflictCopyId: string | null;
}

function describeDocument(documentJson: DesignDocument) {
  // Parsing has put the keys in schema order and filled in defaults, so this text is canonical.
  const text = JSON.stringify(documentJson);
  if (Buffer.byteLength(text) > MAX_DOCUMENT_BYTES) {
    const limit = `${MAX_DOCUMENT_BYTES / 2 ** 20} MB`;
    throw new ApiError('document_too_large', `documentJson exceeds the limit of ${limit}`);
  }
  const imageRefs = documentJson.layers.flatMap(layer =>
    layer.type === 'image' ? [layer.imageRef, layer.originalImageRef ?? layer.imageRef] : [],
  );
  const uploadPaths = [...new Set(imageRefs)].filter(imageRef => !isCatalogPath(imageRef));
  return { documentJson, documentHash: computeDigest(text), uploadPaths };
}

async function applyVersion(
  transaction: Transaction,
  stored: DesignRow | undefined,
  incoming: DesignRow,
  request: SaveDesignRequest,
): Promise<SaveOutcome> {
  const tombstone = stored ? undefined : await findTombstone(transaction, incoming);
  // A write from the deleting device was superseded by its own deletion.
  const isSuperseded = incoming.deviceId !== null && incoming.deviceId === tombstone?.deviceId;
  if (isSuperseded || incoming.documentHash === tombstone?.documentHash) {
    return { currentVersion: undefined, conflictCopyId: null };
  }

  await requireUploads(transaction, incoming.ownerId, 'image', incoming.uploadPaths);
  if (request.thumbnailPath) {
    await requireUpload(transaction, incoming.ownerId, 'thumbnail', request.thumbnailPath);
  }
  if (tombstone) {
    return {
      currentVersion: undefined,
      conflictCopyId: await storeConflictCopy(transaction, incoming),
    };
  }

  const { currentVersion, conflictingVersion } = stored
    ? resolveVersions(stored, incoming, request)
    : { currentVersion: incoming };
  if (currentVersion !== stored) {
    await writeDesign(transaction, currentVersion);
  }
  return {
    currentVersion,
    conflictCopyId: conflictingVersion
      ? await storeConflictCopy(transaction, conflictingVersion)
      : null,
  };
}

/** Decides which version the design keeps, and which becomes a conflict copy. */
function resolveVersions(
  stored: DesignRow,
  incoming: DesignRow,
  request: SaveDesignRequest,
): { currentVersion: DesignRow; conflictingVersion?: DesignRow } {
  const { thumbnailPath = stored.thumbnailPath } = request;
  if (getContentKey(stored) === getContentKey(incoming)) {
    // Not a new version: a new `updatedAt` would make other devices' edits look diverged.
    return { currentVersion: { ...stored, thumbnailPath, changeNumber: incoming.changeNumber } };
  }
  // Clients that send no origin count as one device, or each of their saves would leave a copy.
  const isUnidentifiedSuccessor =
    !request.baseUpdatedAt &&
    !request.deviceId &&
    !stored.deviceId &&
    incoming.updatedAt >= stored.updatedAt;
  const isConflict = !isUnidentifiedSuccessor && hasDiverged(stored, request);
  if (isConflict && incoming.updatedAt < stored.updatedAt) {
    return { currentVersion: stored, conflictingVersion: incoming };
  }
  const updatedAt = new Date(
    Math.max(incoming.updatedAt.getTime(), stored.updatedAt.getTime() + 1),
  );
  const { favourite, conflictSourceId } = stored;
  return {
    currentVersion: { ...incoming, thumbnailPath, updatedAt, favourite, conflictSourceId },
    conflictingVersion: isConflict ? stored : undefined,
  };
}

/** Applies each `deviceRevision` once, and none that a later one has superseded. */
async function applyRevision(
  transaction: Transaction,
  incoming: DesignRow,
  request: SaveDesignRequest,
): Promise<SaveOutcome> {
  const stored = await findDesign(transaction, incoming);
  const { deviceId, deviceRevision: revision } = request;
  if (!deviceId || revision === undefined) {
    return applyVersion(transaction, stored, incoming, request);
  }

  const revisionKey = { ownerId: incoming.ownerId, designId: incoming.id, deviceId };
  const lastWrite = await transaction
    .selectFrom('designDeviceRevisions')
    .select(['revision', 'conflictCopyId'])
    .where(expression => expression.and(revisionKey))
    .executeTakeFirst();
  const isUnchanged = stored && getContentKey(stored) === getContentKey(incoming);
  if (lastWrite && revision <= lastWrite.revision) {
    // An unchanged version may still bring its thumbnail.
    const { currentVersion } = isUnchanged
      ? await applyVersion(transaction, stored, incoming, request)
      : { currentVersion: stored };
    return { currentVersion, conflictCopyId: lastWrite.conflictCopyId };
  }

  const outcome = await applyVersion(transaction, stored, incoming, request);
  const write = { revision, conflictCopyId: outcome.conflictCopyId };
  await transaction
    .insertInto('designDeviceRevisions')
    .values({ ...revisionKey, ...write })
    .onConflict(conflict =>
      conflict.columns(['ownerId', 'designId', 'deviceId']).doUpdateSet(write),
    )
    .execute();
  return outcome;
}

/** Stores a device's version of a design. No version that holds an unseen edit is discarded. */
export async function saveDesign(
  database: Database,
  key: DesignKey,
  request: SaveDesignRequest,
): Promise<SaveDesignResponse> {
  const version = {
    ...key,
    ...describeDocument(request.documentJson),
    formatId: request.formatId,
    variantId: request.variantId ?? null,
    title: request.title,
    thumbnailPath: request.thumbnailPath ?? null,
    favourite: false,
    conflictSourceId: null,
    deviceId: request.deviceId ?? null,
    updatedAt: new Date(Math.max(0, Math.min(Date.parse(request.updatedAt), Date.now()))),
  };
  const { currentVersion, conflictCopyId } = await database
    .transaction()
    .execute(async transaction => {
      const changeNumber = await allocateChangeNumber(transaction, key.ownerId);
      return applyRevision(transaction, { ...version, changeNumber }, request);
    })
    .catch(error => {
      const constraints = ['designs_format_exists', 'designs_variant_exists'];
      throw constraints.some(name => isConstraintViolation(error, name))
        ? new ApiError('unknown_format', 'formatId or variantId does not exist')
        : error;
    });
  if (!currentVersion) {
    throw new ApiError('design_deleted', `Design ${key.id} was deleted`, { conflictCopyId });
  }
  return { ...toDesign(currentVersion), conflictCopyId };
}
