import { startFakePaymentGateway } from './paymentGateway/fakePaymentGateway';

/** Starts the fake payment gateway, and returns the server's environment variables for commerce. */
export async function startCommerceFakes({ port }: { port: number }) {
  const gateway = await startFakePaymentGateway({ port });
  return {
    url: gateway.url,
    gateway,
    environment: {
      PAYMENT_GATEWAY_URL: gateway.url,
      PAYMENT_GATEWAY_API_KEY: gateway.apiKey,
      // The `timeout` test card holds its charge request for this long.
      PAYMENT_GATEWAY_TIMEOUT_MS: '8000',
      SELLER_NAME: 'サンプル印刷株式会社',
      SELLER_REPRESENTATIVE: '運営責任者名（サンプル）',
      SELLER_ADDRESS: '〒100-0000 東京都千代田区サンプル町1-2-3',
      SELLER_PHONE: '03-0000-0000',
      SELLER_EMAIL: 'shop@example.com',
      SELLER_INVOICE_NUMBER: 'T0000000000000',
    },
    stop: gateway.close,
  };
}
