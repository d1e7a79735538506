import { z } from 'zod';

/** Lower-cased, because PostgreSQL returns UUIDs in lower case. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

export const storagePathSchema = z.string().min(1).max(500);

export const languageSchema = z.enum(['en', 'ja']);
export type Language = z.infer<typeof languageSchema>;

/** Trimmed text of at most `maxLength` code points, so that 𠮷 or an emoji counts once. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(text => Array.from(text).length <= maxLength, `exceeds ${maxLength} characters`);
}

/** Keeps the first `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
