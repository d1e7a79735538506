import type { Artwork } from '@surimono/document';
import type { CategoryKey } from './categories';

export interface Credit {
  creator: string;
  /** An SPDX identifier; absent for the project's own work. */
  license?: string;
  provider?: string;
  sourceUrl?: string;
}

export interface MaterialMetadata extends Credit {
  /** `<collection>/<name>`. Templates and repeated seeds depend on it, so it never changes. */
  key: string;
  kind: 'illustration' | 'pattern' | 'calligraphy';
  category: CategoryKey;
  name: string;
  nameJa: string;
  tags: string[];
}

/** A material whose artwork is built on demand, which keeps listing the library cheap. */
export interface MaterialDefinition extends MaterialMetadata {
  createArtwork(): Artwork;
}

export interface Material extends MaterialMetadata {
  artwork: Artwork;
}

export const STARTER_CREDIT: Credit = { creator: 'Surimono' };

export function buildMaterial({ createArtwork, ...metadata }: MaterialDefinition): Material {
  return { ...metadata, artwork: createArtwork() };
}
