import { PDFiumLibrary } from '@hyzyla/pdfium';
import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import { describe, expect, it } from 'vitest';
import { sendOrderMail } from '../../src/modules/orderMail/jobs';
import { renderReceipt } from '../../src/modules/receipts/renderReceipt';
import { expectError, startCommerceServer } from './commerceServer';

const APP_ORIGIN = 'http://127.0.0.1:5173';
const { server, gateway, createCustomer, createCustomerWithCart, setOrderStatus } =
  await startCommerceServer({
    environment: { CORS_ORIGINS: APP_ORIGIN },
  });
const { seller } = server.dependencies.configuration.commerce;
const pdfium = await PDFiumLibrary.init();

async function readPageTexts(bytes) {
  const document = await pdfium.loadDocument(bytes);
  return [...document.pages()].map(page => page.getText());
}

function expectTextToContain(text, fragments) {
  fragments.forEach(fragment => expect(text).toContain(fragment));
}

describe('mail', () => {
  const listMail = customer => server.sentMail.filter(mail => mail.to === customer.user.email);

  it.each([
    ['en', 'Your order is confirmed', 'Yamato Transport'],
    ['ja', 'ご注文を承りました', 'ヤマト運輸'],
  ])(
    'in %s is sent once on payment and once on shipment',
    async (language, paymentTopic, carrierName) => {
      const customer = await createCustomerWithCart({ language });
      const order = await customer.completeOrder();
      await sendOrderMail(server.dependencies, { eventId: order.events.at(-1).id });
      await setOrderStatus(order, 'in_production');
      await setOrderStatus(order, 'shipped', { trackingNo: '4444-5555-6663', carrier: 'yamato' });
      await server.runJobs();

      const [paymentMail, shipmentMail, ...otherMail] = listMail(customer);
      expectTextToContain(paymentMail.subject, [paymentTopic, order.orderNumber]);
      expectTextToContain(paymentMail.text, [
        '¥1,500 × 2',
        '¥3,770',
        '〒150-0001',
        formatDeliveryDate(order.arrivalDate, language),
        seller.name,
      ]);
      expectTextToContain(shipmentMail.text, [carrierName, '4444-5555-6663', '=444455556663']);
      expect(otherMail).toEqual([]);
    },
  );

  it('says whether a declined or cancelled order was charged', async () => {
    const customer = await createCustomerWithCart();
    await customer.completeOrder('declined');
    await customer.post(`/orders/${(await customer.placeOrder()).id}/cancel`);
    await server.runJobs();
    await customer.post(`/orders/${(await customer.completeOrder()).id}/cancel`);
    await server.runJobs();

    const [declineMail, unpaidCancellationMail, , paidCancellationMail] = listMail(customer);
    expect(declineMail.text).toContain('Your card was declined');
    expect(unpaidCancellationMail.text).toContain('You haven’t been charged.');
    expect(paidCancellationMail.text).toContain('We’re refunding ¥3,770');
  });
});

describe('receipt', () => {
  it.each([
    [
      { language: 'en' },
      ['Receipt', 'サンプル サークル', 'before tax ¥3,428', 'Consumption tax (10%) ¥342'],
    ],
    [
      { language: 'ja', addressee: '髙﨑印刷' },
      ['領収書', '髙﨑印刷 様', '（税抜） ¥3,428', '消費税（10%） ¥342'],
    ],
  ])(
    'for %j has the addressee, the tax breakdown and the seller',
    async (query, expectedFragments) => {
      const customer = await createCustomerWithCart();
      const order = await customer.completeOrder();
      const { headers, bytes } = await customer.get(
        `/orders/${order.id}/receipt?${new URLSearchParams(query)}`,
      );

      expect(headers['content-type']).toBe('application/pdf');
      const [text] = await readPageTexts(bytes);
      expectTextToContain(text, [
        ...expectedFragments,
        order.orderNumber,
        '¥3,770',
        seller.name,
        seller.invoiceRegistrationNumber,
      ]);
    },
  );

  it('continues 100 lines over several pages', async () => {
    const order = await (await createCustomerWithCart()).completeOrder();
    const items = Array.from({ length: 100 }, (_, index) => ({
      ...order.items[0],
      lineTotalJpy: 9000 + index,
    }));
    const pageTexts = await readPageTexts(
      await renderReceipt({ order: { ...order, items }, addressee: 'A', seller, language: 'ja' }),
    );
    expect(pageTexts.length).toBeGreaterThan(1);
    expect(pageTexts.join().match(/¥9,0\d\d/g)).toHaveLength(100);
  });

  it('is unavailable before payment and after cancellation', async () => {
    const customer = await createCustomerWithCart();
    const { id } = await customer.placeOrder();
    expectError(await customer.get(`/orders/${id}/receipt`), 409, 'receipt_unavailable');
    await server.runJobs();
    await customer.post(`/orders/${id}/cancel`);
    expectError(await customer.get(`/orders/${id}/receipt`), 409, 'receipt_unavailable');
  });
});

it('serves a card entry page that can reach only the gateway and be framed only by allowed origins', async () => {
  const { body: config } = await (await createCustomer()).get('/payments/config');
  const { headers, bytes } = await server.anonymous.get(
    `${config.cardFormUrl}?language=ja&theme=dark`,
  );

  expect(config.tokenizationUrl).toBe(`${gateway.url}/tokens`);
  expectTextToContain(bytes.toString(), ['<html lang="ja" data-theme="dark">', 'カード番号']);
  expectTextToContain(headers['content-security-policy'], [
    `connect-src ${gateway.url};`,
    `frame-ancestors ${APP_ORIGIN};`,
    "form-action 'none'",
  ]);
  expect(headers).not.toHaveProperty('x-frame-options');
});

it('serves the configured seller without a session', async () => {
  expect((await server.anonymous.get('/seller')).body.name).toBe(server.environment.SELLER_NAME);
});
