import { z } from 'zod';

export const catalogNameSchema = z.string().trim().min(1).max(200);
export const termListSchema = z.array(z.string().trim().min(1).max(100)).max(200);
