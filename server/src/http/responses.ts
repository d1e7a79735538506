import { z } from 'zod';

/** The `schema.response` of a route that answers 204. */
export const NO_CONTENT_RESPONSE = { 204: z.void().describe('No content') };
