import { cardFormQuerySchema, paymentConfigSchema } from '@surimono/contracts/payments';
import { sellerSchema } from '@surimono/contracts/seller';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { buildCardFormPage, type CardFormPage } from './cardForm/page';

const CARD_FORM_PATH = '/payments/card-form';

export function registerPaymentRoutes(app: App, dependencies: Dependencies): void {
  const { configuration, paymentGateway } = dependencies;
  const { tokenizationUrl } = paymentGateway;
  let cardFormPage: CardFormPage | undefined;

  app.get(
    '/payments/config',
    { config: { access: 'member' }, schema: { response: { 200: paymentConfigSchema } } },
    () => ({ cardFormUrl: configuration.publicUrl + CARD_FORM_PATH, tokenizationUrl }),
  );

  app.get(
    CARD_FORM_PATH,
    {
      config: { access: 'public' },
      schema: { description: 'The card entry page (HTML).', querystring: cardFormQuerySchema },
    },
    async ({ query }, reply) => {
      cardFormPage ??= await buildCardFormPage(tokenizationUrl, configuration.corsOrigins);
      // The page's own policy has frame-ancestors, which replaces this header.
      reply.raw.removeHeader('x-frame-options');
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', cardFormPage.contentSecurityPolicy)
        .header('cache-control', 'no-store')
        .send(cardFormPage.renderHtml(query));
    },
  );

  app.get(
    '/seller',
    { config: { access: 'public' }, schema: { response: { 200: sellerSchema } } },
    () => configuration.commerce.seller,
  );
}
