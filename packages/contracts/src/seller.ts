import { z } from 'zod';

/** The operator's details for the seller notice (特定商取引法に基づく表記) and receipts. */
export const sellerSchema = z.object({
  name: z.string().min(1),
  representative: z.string().min(1),
  address: z.string().min(1),
  phone: z.string().min(1),
  email: z.email(),
  /** The qualified invoice issuer number (登録番号). */
  invoiceRegistrationNumber: z
    .string()
    .regex(/^T\d{13}$/, 'Expected "T" followed by 13 digits')
    .optional(),
});
export type Seller = z.infer<typeof sellerSchema>;
