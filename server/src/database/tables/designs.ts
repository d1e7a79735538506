import type { UploadPurpose } from '@surimono/contracts/uploads';
import type { DesignDocument } from '@surimono/document';
import type { Generated, JSONColumnType } from 'kysely';

export interface DesignTables {
  uploads: {
    id: string;
    ownerId: string;
    purpose: UploadPurpose;
    storagePath: string;
    widthPx: number;
    heightPx: number;
    bgRemoved: Generated<boolean>;
    /** Every pixel is transparent. */
    isBlank: Generated<boolean>;
    /** When to delete the upload if nothing refers to it; null while it is in "My uploads". */
    collectAfter: Date | null;
    createdAt: Generated<Date>;
  };
  designs: {
    id: string;
    ownerId: string;
    formatId: string;
    variantId: string | null;
    title: string;
    documentJson: JSONColumnType<DesignDocument>;
    documentHash: string;
    /** The storage paths of the uploads that `documentJson` refers to. */
    uploadPaths: Generated<string[]>;
    thumbnailPath: string | null;
    favourite: Generated<boolean>;
    conflictSourceId: string | null;
    /** The device that wrote this version. */
    deviceId: string | null;
    changeNumber: number;
    updatedAt: Date;
  };
  designTombstones: {
    ownerId: string;
    id: string;
    /** Null if the design was deleted before it was first stored. */
    documentHash: string | null;
    /** The device that deleted the design. */
    deviceId: string | null;
    changeNumber: number;
  };
  designChangeCounters: { ownerId: string; changeNumber: number };
  /** The last write received from each device, and the conflict copy that it produced. */
  designDeviceRevisions: {
    ownerId: string;
    designId: string;
    deviceId: string;
    revision: number;
    conflictCopyId: string | null;
  };
}
