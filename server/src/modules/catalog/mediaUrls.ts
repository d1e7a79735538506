import type { Rendition } from '@surimono/contracts/uploads';

export function getMediaUrl(publicUrl: string, storagePath: string, rendition?: Rendition): string {
  return `${publicUrl}/media/${storagePath}${rendition ? `?rendition=${rendition}` : ''}`;
}
