import {
  assetCategoryListSchema,
  assetPageSchema,
  assetQuerySchema,
  assetScopeSchema,
  suggestionListSchema,
  suggestionQuerySchema,
} from '@surimono/contracts/assets';
import { idParamsSchema } from '@surimono/contracts/fields';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { convertArtworkToSvg } from '../artwork/convertArtworkToSvg';
import { CATALOG_READ_CONFIG } from '../catalog/responseCache';
import { suggestQueries } from '../search/suggestions';
import { listCategories } from './categories';
import { searchFonts } from './fonts';
import { findAssetRows } from './repository';
import { listSearchScopes } from './scopes';
import { searchAssets } from './search';

export function registerAssetRoutes(app: App, { database, configuration }: Dependencies): void {
  app.get(
    '/assets',
    {
      config: CATALOG_READ_CONFIG,
      schema: { querystring: assetQuerySchema, response: { 200: assetPageSchema } },
    },
    async ({ query }) =>
      query.kind === 'font'
        ? searchFonts(query)
        : searchAssets(database, query, configuration.publicUrl),
  );

  app.get(
    '/assets/categories',
    {
      config: CATALOG_READ_CONFIG,
      schema: { querystring: assetScopeSchema, response: { 200: assetCategoryListSchema } },
    },
    async ({ query }) => (query.kind === 'font' ? [] : listCategories(database, query)),
  );

  app.get(
    '/assets/suggestions',
    {
      config: CATALOG_READ_CONFIG,
      schema: { querystring: suggestionQuerySchema, response: { 200: suggestionListSchema } },
    },
    async ({ query }) =>
      query.kind === 'font'
        ? []
        : suggestQueries(database, { scopes: listSearchScopes(query) }, query.q),
  );

  app.get(
    '/assets/:id/artwork.svg',
    // Public, like every other catalog file. The SVG is generated from path data alone.
    { config: { access: 'public' }, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const [asset] = await findAssetRows(database, [params.id]);
      if (!asset?.artwork) {
        throw new ApiError('not_found', `No vector asset has id ${params.id}`);
      }
      return reply
        .type('image/svg+xml')
        .header('cache-control', 'public, max-age=604800')
        .send(convertArtworkToSvg(asset.artwork));
    },
  );
}
