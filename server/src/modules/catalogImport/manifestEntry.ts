import { assetSourceSchema } from '@surimono/contracts/assets';
import { createTextSchema } from '@surimono/contracts/fields';
import { createTextInputSchema } from '@surimono/contracts/inputNormalization';
import { z } from 'zod';
import { ApiError } from '../../http/apiError';
import { STORED_KINDS } from '../assets/scopes';
import { type ManifestFields, normalizeColumnName } from './columnMapping';

const MAX_TAG_COUNT = 100;

/** U+FFFD means that an earlier program read the text in the wrong encoding. */
function createFieldSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .refine(text => !/[\ufffd\p{Cc}\p{Cs}]/u.test(text), 'contains garbled or control characters')
    .optional();
}

/** Accepts one of `options` in any case or spacing. */
function createChoiceSchema<Option extends string>(options: readonly Option[]) {
  return createTextInputSchema(
    text => options.find(option => option.toLowerCase() === normalizeColumnName(text)) ?? null,
    `must be one of ${options.join(', ')}`,
  ).optional();
}

function splitTags(text = ''): string[] {
  return text
    .split(/[|｜,，、;；]/)
    .map(tag => tag.trim())
    .filter(Boolean);
}

const fieldsSchema = z.object({
  file: z
    .string('is empty')
    .refine(file => !/^https?:\/\//i.test(file), 'is a URL; download it and give its local path')
    .transform(file => file.replaceAll('\\', '/')),
  name: createFieldSchema(300),
  name_ja: createFieldSchema(300),
  tags: createFieldSchema(4000)
    .transform(splitTags)
    .refine(tags => tags.length <= MAX_TAG_COUNT, `exceeds ${MAX_TAG_COUNT} tags`),
  creator: createFieldSchema(150),
  license: createFieldSchema(120),
  source: createChoiceSchema(assetSourceSchema.options),
  provider: createFieldSchema(80),
  source_url: z
    .url({ protocol: /^https?$/, error: 'is not an http(s) URL' })
    .max(300)
    .optional(),
  kind: createChoiceSchema(STORED_KINDS),
  category: createFieldSchema(100),
});

/** Validates the fields of a row and fills in those that follow from the others. */
export function parseManifestEntry(fields: ManifestFields) {
  const result = fieldsSchema.safeParse(fields);
  if (!result.success) {
    const problems = result.error.issues.map(({ path: [field], message }) => {
      const value = fields[field as keyof ManifestFields]?.slice(0, 60);
      return [field, JSON.stringify(value), message].filter(Boolean).join(' ');
    });
    throw new ApiError('invalid_request', problems.join('; '));
  }
  const { name_ja: nameJa, source_url: sourceUrl, ...entry } = result.data;
  const name = entry.name ?? nameJa;
  if (!name) {
    throw new ApiError('invalid_request', 'name and name_ja are both empty');
  }
  return {
    ...entry,
    name,
    nameJa,
    sourceUrl,
    source: entry.source ?? (entry.provider ? 'provider' : 'builtin'),
    kind: entry.kind ?? (/\.svg$/i.test(entry.file) ? 'illustration' : 'stockImage'),
  };
}
