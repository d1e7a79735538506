import { z } from 'zod';

/** Parses the environment into `configuration.commerce`. */
export const commerceEnvironmentSchema = z.object({});
