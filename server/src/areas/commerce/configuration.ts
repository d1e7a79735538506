import { sellerSchema } from '@surimono/contracts/seller';
import { z } from 'zod';

/** Parses the environment into `configuration.commerce`. */
export const commerceEnvironmentSchema = z
  .object({
    PAYMENT_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
    PAYMENT_GATEWAY_API_KEY: z.string(),
    PAYMENT_GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
    SELLER_NAME: sellerSchema.shape.name,
    SELLER_REPRESENTATIVE: sellerSchema.shape.representative,
    SELLER_ADDRESS: sellerSchema.shape.address,
    SELLER_PHONE: sellerSchema.shape.phone,
    SELLER_EMAIL: sellerSchema.shape.email,
    SELLER_INVOICE_NUMBER: sellerSchema.shape.invoiceRegistrationNumber,
  })
  .transform(variables => ({
    paymentGateway: {
      url: variables.PAYMENT_GATEWAY_URL,
      apiKey: variables.PAYMENT_GATEWAY_API_KEY,
      timeoutMs: variables.PAYMENT_GATEWAY_TIMEOUT_MS,
    },
    seller: {
      name: variables.SELLER_NAME,
      representative: variables.SELLER_REPRESENTATIVE,
      address: variables.SELLER_ADDRESS,
      phone: variables.SELLER_PHONE,
      email: variables.SELLER_EMAIL,
      invoiceRegistrationNumber: variables.SELLER_INVOICE_NUMBER,
    },
  }));
