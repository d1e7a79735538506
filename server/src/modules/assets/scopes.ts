import { type AssetScope, type AssetSource, materialKindSchema } from '@surimono/contracts/assets';
import type { StoredAssetKind } from '../../database/tables/catalog';

export const STORED_KINDS: StoredAssetKind[] = ['stockImage', ...materialKindSchema.options];

export function getSearchScope(kind: StoredAssetKind, source: AssetSource): string {
  return `${kind}/${source}`;
}

export function listStoredKinds({ kind }: AssetScope): StoredAssetKind[] {
  return STORED_KINDS.filter(storedKind => kind === undefined || storedKind === kind);
}

export function listSearchScopes(scope: AssetScope): string[] {
  return listStoredKinds(scope).map(kind => getSearchScope(kind, scope.source));
}
