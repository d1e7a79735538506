import { EFFECT_PRESETS } from '@surimono/content/effects/effectPresets';
import { randomUUID } from 'node:crypto';
import { createProductionFiles } from '../../src/modules/production/jobs';
import { putDesign } from '../support/designs';
import { createFileForm, requireBody } from '../support/testClient';
import { createUniqueSvg, type RouteFixture } from './fixture';
import type { RouteCases } from './types';

const SHIPMENT = { trackingNo: '444455556663', carrier: 'yamato' };
const TEMPLATE_FIELDS = { title: 'Festival', titleJa: '夏祭り', tags: [], state: 'published' };
const ASSET_FIELDS = { name: 'Festival drum', nameJa: '太鼓', state: 'published' };
const TEXT_PRESET = EFFECT_PRESETS.find(({ kind }) => kind === 'text');

const prepareSelection = ({ orderId }: RouteFixture) => ({ body: { orderIds: [orderId] } });

function prepareThreadPosition({ member, reply }: RouteFixture) {
  return { parameter: member.user.id, body: { sentAt: reply.sentAt } };
}

/** Routes that are 403 to a member. */
export const STAFF_ROUTES: RouteCases = {
  'GET /staff/overview': () => ({}),
  'GET /staff/sales': () => ({}),
  'GET /staff/members/:id': ({ member }) => ({ parameter: member.user.id }),
  'GET /staff/orders': () => ({}),
  'GET /staff/orders/:id': ({ orderId }) => ({ parameter: orderId }),
  'POST /staff/orders/lookup': prepareSelection,
  'POST /staff/orders/status': async ({ createOrder }) => ({
    body: { orderIds: [await createOrder()], status: 'in_production' },
  }),
  'POST /staff/orders/:id/status': async ({ createOrder }) => ({
    parameter: await createOrder(),
    body: { status: 'in_production' },
  }),
  'PUT /staff/orders/:id/shipment': async ({ createOrder }) => ({
    parameter: await createOrder('in_production', 'shipped'),
    body: SHIPMENT,
  }),
  'POST /staff/orders/addresses': ({ orderId }) => ({
    body: { orderIds: [orderId], encoding: 'cp932', language: 'ja' },
  }),
  'POST /staff/shipments/preview': () => ({
    body: createFileForm(`Order number,Tracking number\nSM-100001,${SHIPMENT.trackingNo}\n`),
  }),
  'POST /staff/shipments': async ({ createOrder }) => ({
    body: {
      shipments: [{ ...SHIPMENT, orderId: await createOrder('in_production'), action: 'ship' }],
    },
  }),
  'POST /staff/production-files': prepareSelection,
  async 'POST /staff/production-files/archive'(fixture) {
    const request = prepareSelection(fixture);
    const [set] = await requireBody(fixture.staff.post('/staff/production-files', request.body));
    if (set.status !== 'ready') {
      await createProductionFiles(fixture.server, fixture);
    }
    return request;
  },

  'GET /staff/chat/threads': () => ({}),
  'GET /staff/chat/threads/:userId/messages': ({ member }) => ({ parameter: member.user.id }),
  'POST /staff/chat/threads/:userId/messages': ({ member }) => ({
    parameter: member.user.id,
    body: { body: 'It ships on Friday.' },
  }),
  'POST /staff/chat/threads/:userId/read': prepareThreadPosition,
  'POST /staff/chat/threads/:userId/resolve': prepareThreadPosition,

  'GET /staff/templates': () => ({}),
  'POST /staff/templates': async ({ staff, design: { documentJson }, templateId }) => {
    const { formatId } = await requireBody(staff.get(`/templates/${templateId}`));
    const design = await requireBody(putDesign(staff, { formatId, documentJson }));
    return { body: { ...TEMPLATE_FIELDS, designId: design.id } };
  },
  'PUT /staff/templates/:id': ({ templateId }) => ({
    parameter: templateId,
    body: TEMPLATE_FIELDS,
  }),
  'GET /staff/assets': () => ({ query: { kind: 'illustration' } }),
  'POST /staff/assets/preview': () => ({ body: createFileForm(createUniqueSvg()) }),
  'POST /staff/assets': () => ({
    query: { ...ASSET_FIELDS, kind: 'illustration' },
    body: createFileForm(createUniqueSvg()),
  }),
  'PUT /staff/assets/:id': ({ assetId }) => ({
    parameter: assetId,
    body: { ...ASSET_FIELDS, tags: [] },
  }),
  'GET /staff/effect-presets': () => ({}),
  'PUT /staff/effect-presets': () => ({ body: { preset: TEXT_PRESET, state: 'published' } }),
  'POST /staff/effect-presets/preview': () => ({ body: TEXT_PRESET }),
  'GET /staff/synonyms': () => ({}),
  'PUT /staff/synonyms': () => ({
    body: { key: 'drum', terms: ['drum', '太鼓'], narrowerTerms: [] },
  }),
  'DELETE /staff/synonyms': () => ({ query: { key: 'drum' } }),
  'PUT /staff/products/:id': ({ variant }) => ({
    parameter: variant.productId,
    body: { productionDays: 4, minTextSizeMm: 2, minStrokeWidthMm: 0.3 },
  }),
  'POST /staff/products/:id/variants': ({ variant }) => ({
    parameter: variant.productId,
    body: { ...variant, sizeLabel: randomUUID() },
  }),
  'PUT /staff/variants/:id': ({ variant }) => ({ parameter: variant.id, body: variant }),
};
