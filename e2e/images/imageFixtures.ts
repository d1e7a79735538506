import { createSubjectPhoto } from '@surimono/server/test/support/images';
import type { Member } from '../support/apiClient';

export const PAGE_COLOR = '#2FA84F';
export const REMOVAL_URL = '**/images/remove-background';
/** In document pixels, for a design from `createImageDesign`. */
export const SUBJECT_POINT = { x: 540, y: 540 };
export const BACKDROP_POINT = { x: 240, y: 640 };

/** Returns the options of a green design with one 800×600 image: a white disc on black by default. */
export async function createImageDesign(member: Member, bytes?: Uint8Array) {
  const upload = await member.uploadFile(bytes ?? (await createSubjectPhoto('#FFFFFF', '#000000')));
  const layer = {
    id: 'photo',
    type: 'image',
    x: 140,
    y: 240,
    w: 800,
    h: 600,
    imageRef: upload.storagePath,
    sourceSize: { width: 800, height: 600 },
  } as const;
  return { background: { type: 'solid', color: PAGE_COLOR } as const, layers: [layer] };
}
