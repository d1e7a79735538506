import { createNodeFontRegistry } from '@surimono/fonts/node';
import { loadMaterialLibrary } from '../materials/materialLibrary';
import type { SeedContext } from '../seedContext';
import { buildTemplate } from './buildTemplate';
import type { TemplateResources } from './canvas/canvasTypes';
import type { TemplateDefinition } from './defineComposition';
import { getTemplatePhoto } from './getTemplatePhoto';
import { COVER_TEMPLATES, FEATURED_TEMPLATES, STARTER_TEMPLATES } from './starterTemplates';

/** Two square posts, a T-shirt and a tote bag, none with a photo. */
const SMALL_SCOPE_KEYS = new Set([
  'summer-sale',
  'new-year-sunrise',
  'college-cats',
  'bakery-emblem',
]);

async function addMissingTemplates(
  context: SeedContext,
  stage: string,
  definitions: readonly TemplateDefinition[],
): Promise<void> {
  const { catalog, scope, reportProgress } = context;
  const missingKeys = await catalog.findMissingTemplateKeys(
    definitions.map(({ key }) => key).filter(key => scope === 'full' || SMALL_SCOPE_KEYS.has(key)),
  );
  if (missingKeys.size === 0) {
    return;
  }
  const formats = await catalog.listFormats();
  const resources: TemplateResources = {
    fonts: createNodeFontRegistry(),
    getMaterial: (await loadMaterialLibrary()).getMaterial,
    getPhoto: request => getTemplatePhoto(context, request),
  };
  let completedCount = 0;
  for (const definition of definitions.filter(({ key }) => missingKeys.has(key))) {
    await catalog.addTemplate(await buildTemplate(definition, formats, resources));
    reportProgress({ stage, completedCount: ++completedCount, totalCount: missingKeys.size });
  }
}

/** Adds the first template of each format group. None searches for a provider photo. */
export function seedCoverTemplates(context: SeedContext): Promise<void> {
  return addMissingTemplates(context, 'cover templates', COVER_TEMPLATES);
}

/** Adds the missing templates among the first few of each format group. */
export function seedFeaturedTemplates(context: SeedContext): Promise<void> {
  return addMissingTemplates(context, 'featured templates', FEATURED_TEMPLATES);
}

/** Adds every missing template, in display order. A job renders each preview. */
export function seedTemplates(context: SeedContext): Promise<void> {
  return addMissingTemplates(context, 'templates', STARTER_TEMPLATES);
}
