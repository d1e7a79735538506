import { formatGroupSchema } from '@surimono/contracts/formats';
import { getMaskSourceId, parseDocument } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createPrintChecker, getPrintConditions } from '@surimono/preflight';
import { getVisualBounds } from '@surimono/renderer';
import { createNodeRenderer } from '@surimono/renderer/node';
import { startCatalogServer } from '@surimono/server/test/catalog/catalogServer';
import { layoutText } from '@surimono/typography';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { getBuiltInImage } from '../src/images/builtInImages';
import { loadMaterialLibrary } from '../src/materials/materialLibrary';
import { buildTemplate } from '../src/templates/buildTemplate';
import {
  COMPOSITION_GROUPS,
  COVER_TEMPLATES,
  STARTER_TEMPLATES,
} from '../src/templates/starterTemplates';

const DATE_PATTERN =
  /(\d{1,2})[.月](\d{1,2})日?\s?\(?([日月火水木金土](?=\))|SUN|MON|TUE|WED|THU|FRI|SAT)/g;
const WEEKDAY_NAMES = ['日 SUN', '月 MON', '火 TUE', '水 WED', '木 THU', '金 FRI', '土 SAT'];
const MAX_LAYER_COUNT = 30;
const MAX_JSON_LENGTH = 300_000;

const fonts = createNodeFontRegistry();

async function getBuiltInPhoto({ imageKey }) {
  const { widthPx, heightPx } = getBuiltInImage(imageKey);
  return {
    id: imageKey,
    source: 'builtin',
    storagePath: imageKey,
    widthPx,
    heightPx,
    credit: null,
  };
}

function listTextLayers({ document }) {
  return document.layers.filter(layer => layer.type === 'text');
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('starter templates', () => {
  const templates = [];
  let formats;
  let products;
  let resources;

  // Building throws for a material or image key that does not exist.
  beforeAll(async () => {
    const { server, catalog } = await startCatalogServer();
    formats = await catalog.listFormats();
    products = await catalog.listProducts();
    await server.stop();
    resources = { ...(await loadMaterialLibrary()), fonts, getPhoto: getBuiltInPhoto };
    for (const definition of STARTER_TEMPLATES) {
      templates.push(await buildTemplate(definition, formats, resources));
    }
  });

  const getFormat = ({ formatKey }) => formats.find(({ key }) => key === formatKey);

  it('has at least 200 templates from at least 80 compositions', () => {
    expect(templates.length).toBeGreaterThanOrEqual(200);
    expect(COMPOSITION_GROUPS.flat().length).toBeGreaterThanOrEqual(80);
  });

  it('covers every format and product size', () => {
    expect(new Set(templates.map(({ formatKey }) => formatKey))).toEqual(
      new Set(formats.map(({ key }) => key)),
    );
  });

  it.each(formatGroupSchema.options)('has at least 10 templates in group %s', group => {
    expect(
      templates.filter(template => getFormat(template).group === group).length,
    ).toBeGreaterThanOrEqual(10);
  });

  it.each(['key', 'title', 'titleJa'])('gives each template its own %s', field => {
    expect(listDuplicates(templates.map(template => template[field]))).toEqual([]);
  });

  it('gives the templates of one composition different copy and font pairings', () => {
    const templatesByKey = new Map(templates.map(template => [template.key, template]));
    const duplicates = COMPOSITION_GROUPS.flat().flatMap(definitions =>
      ['text', 'fontId'].flatMap(field =>
        listDuplicates(
          definitions.map(({ key }) =>
            listTextLayers(templatesByKey.get(key))
              .map(layer => layer[field])
              .join(),
          ),
        ),
      ),
    );
    expect(duplicates).toEqual([]);
  });

  it('tags each template in English and Japanese', () => {
    const isEnglish = tag => /^[a-z-]+$/.test(tag);
    const monolingualTemplates = templates.filter(
      ({ tags }) => !tags.some(isEnglish) || tags.every(isEnglish),
    );
    expect(monolingualTemplates.map(({ key }) => key)).toEqual([]);
  });

  it('marks at most 5% of the templates as new', () => {
    const newCount = templates.filter(({ publishedAt }) => publishedAt === undefined).length;
    expect(newCount).toBeGreaterThan(0);
    expect(newCount).toBeLessThanOrEqual(templates.length * 0.05);
  });

  it('starts with one template per group that needs no provider photo', async () => {
    const coverTemplates = templates.slice(0, COVER_TEMPLATES.length);
    expect(new Set(coverTemplates.map(template => getFormat(template).group))).toEqual(
      new Set(formatGroupSchema.options),
    );
    const getPhoto = vi.fn(getBuiltInPhoto);
    for (const definition of COVER_TEMPLATES) {
      await buildTemplate(definition, formats, { ...resources, getPhoto });
    }
    expect(getPhoto).not.toHaveBeenCalledWith(
      expect.objectContaining({ query: expect.any(String) }),
    );
  });

  it('builds small, valid documents whose text and masks are unlocked', () => {
    for (const { key, document } of templates) {
      const maskSourceIds = document.layers.map(getMaskSourceId);
      const editableLayers = document.layers.filter(
        ({ id, type }) => type === 'text' || maskSourceIds.includes(id),
      );
      expect(parseDocument(document), key).toEqual(document);
      expect(document.layers.length, key).toBeLessThanOrEqual(MAX_LAYER_COUNT);
      expect(JSON.stringify(document).length, key).toBeLessThan(MAX_JSON_LENGTH);
      expect(new Set(editableLayers.map(({ locked }) => locked)), key).toEqual(new Set([false]));
    }
  });

  it('has no overflowing text, missing font or missing glyph', async () => {
    const failures = [];
    for (const template of templates) {
      const layers = listTextLayers(template);
      await fonts.prepare(layers);
      for (const layer of layers) {
        const { isOverflowing, isFontMissing, missingCharacters, fontSize } = layoutText(
          layer,
          fonts,
        );
        const isOutside =
          Math.min(layer.x, layer.y) < 0 ||
          layer.x + layer.w > template.document.width ||
          layer.y + layer.h > template.document.height;
        if (
          isOverflowing ||
          isFontMissing ||
          isOutside ||
          missingCharacters.length > 0 ||
          fontSize < layer.fontSize
        ) {
          failures.push({ key: template.key, text: layer.text, fontId: layer.fontId });
        }
      }
    }
    expect(failures).toEqual([]);
  });

  it('names the weekday that each date has in 2027', () => {
    const matches = templates
      .flatMap(listTextLayers)
      .flatMap(({ text }) => [...text.matchAll(DATE_PATTERN)]);
    const mismatches = matches.filter(
      ([, month, day, weekday]) =>
        !WEEKDAY_NAMES[new Date(2027, month - 1, Number(day)).getDay()].includes(weekday),
    );
    expect(matches.length).toBeGreaterThan(40);
    expect(mismatches.map(([text]) => text)).toEqual([]);
  });

  it.each(['tshirt', 'tote', 'tattoo', 'polybag'])(
    'passes the print checks with every %s template on its color',
    async productType => {
      const renderer = await createNodeRenderer({
        fonts,
        readImage: imageKey => getBuiltInImage(imageKey).renderJpeg(0.125),
      });
      const checker = createPrintChecker({
        fonts,
        getVisualBounds: layer => getVisualBounds(layer, fonts),
        renderPixels: (document, options) => renderer.renderPixels(document, options),
      });
      const product = products.find(({ type }) => type === productType);
      const failures = [];
      for (const template of templates.filter(
        candidate => getFormat(candidate).group === productType,
      )) {
        const variant = product.variants.find(
          ({ formatId, colour }) =>
            formatId === getFormat(template).id && colour === (template.colour ?? 'Clear'),
        );
        const { isBlank, warnings } = await checker.checkDocument(
          template.document,
          getPrintConditions(product, variant),
        );
        expect(isBlank, template.key).toBe(false);
        failures.push(
          ...warnings.map(({ code, layerId }) => `${template.key} ${layerId}: ${code}`),
        );
      }
      expect(failures).toEqual([]);
    },
  );

  it('builds the same template twice', async () => {
    expect(await buildTemplate(STARTER_TEMPLATES[0], formats, resources)).toEqual(templates[0]);
  });
});
