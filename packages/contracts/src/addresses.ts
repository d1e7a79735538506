import { z } from 'zod';
import { idSchema } from './fields';
import { createTextInputSchema, parsePhoneNumber, parsePostalCode } from './inputNormalization';
import { prefectureSchema } from './prefectures';

export const MAX_SAVED_ADDRESS_COUNT = 20;
export const MAX_RECIPIENT_NAME_LENGTH = 60;
export const MAX_ADDRESS_LINE_LENGTH = 100;

const createLineSchema = (maximumLength: number) =>
  z
    .string()
    .trim()
    .max(maximumLength)
    .regex(/^\P{Cc}*$/u, 'Expected one line of text without control characters');

export const postalCodeInputSchema = createTextInputSchema(
  parsePostalCode,
  'Expected a postal code of 7 digits',
);

/** A stored address: `postalCode` and `phone` hold only ASCII digits. */
export const addressSchema = z.object({
  name: createLineSchema(MAX_RECIPIENT_NAME_LENGTH).min(1),
  postalCode: z.string(),
  prefecture: prefectureSchema,
  line1: createLineSchema(MAX_ADDRESS_LINE_LENGTH).min(1),
  line2: createLineSchema(MAX_ADDRESS_LINE_LENGTH).nullish(),
  phone: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

/** An address as typed. The form and the server both parse it into an `Address`. */
export const addressInputSchema = addressSchema.extend({
  postalCode: postalCodeInputSchema,
  phone: createTextInputSchema(
    parsePhoneNumber,
    'Expected a Japanese phone number of 10 or 11 digits',
  ),
});

export const savedAddressSchema = addressSchema.extend({ id: idSchema, isDefault: z.boolean() });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

/** The response of every `/addresses` route, with the default address first. */
export const savedAddressListSchema = z.array(savedAddressSchema);

/** `PUT /addresses/:id` */
export const saveAddressRequestSchema = addressInputSchema.extend({
  isDefault: z.boolean().optional(),
});
export type SaveAddressRequest = z.infer<typeof saveAddressRequestSchema>;

export const postalAreaSchema = z.object({
  prefecture: prefectureSchema,
  city: z.string(),
  town: z.string(),
});
export type PostalArea = z.infer<typeof postalAreaSchema>;

/** One postal code can cover several towns, cities or prefectures. */
export const postalCodeLookupSchema = z.object({ items: z.array(postalAreaSchema) });

/** Formats 7 digits as "150-0001". */
export function formatPostalCode(postalCode: string): string {
  return `${postalCode.slice(0, 3)}-${postalCode.slice(3)}`;
}

/** Hyphenates a mobile or IP number. Area codes vary in length, so a landline stays as it is. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})(\d{4})$/, '$1-$2-$3');
}

/** Returns the postal code, street and building lines of `address`, in Japanese order. */
export function formatAddressLines({ postalCode, prefecture, line1, line2 }: Address): string[] {
  return [`〒${formatPostalCode(postalCode)}`, `${prefecture}${line1}`, ...(line2 ? [line2] : [])];
}
