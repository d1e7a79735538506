import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { ADDRESS } from '../support/ordering';
import { expectError } from './commerceServer';

const server = await startTestServer();
afterAll(server.stop);

const saveAddress = (member, fields = {}, id = randomUUID()) =>
  member.put(`/addresses/${id}`, { ...ADDRESS, ...fields });

it('keeps exactly one default address, listed first', async () => {
  const member = await server.createUser();
  const studioId = randomUUID();
  const summarizeList = ({ body }) => body.map(({ name, isDefault }) => [name, isDefault]);

  await saveAddress(member, { name: 'Home' });
  expect(summarizeList(await saveAddress(member, { name: 'Studio' }, studioId))).toEqual([
    ['Home', true],
    ['Studio', false],
  ]);
  await saveAddress(member, { name: 'Studio', isDefault: true }, studioId);
  expect(summarizeList(await saveAddress(member, { name: 'Atelier' }, studioId))).toEqual([
    ['Atelier', true],
    ['Home', false],
  ]);
  expect(summarizeList(await member.delete(`/addresses/${studioId}`))).toEqual([['Home', true]]);
});

it("answers 404 for another member's address and leaves it unchanged", async () => {
  const [owner, otherMember] = await Promise.all([server.createUser(), server.createUser()]);
  const { body: addresses } = await saveAddress(owner);

  expectError(await saveAddress(otherMember, { name: 'Other' }, addresses[0].id), 404, 'not_found');
  expectError(await otherMember.delete(`/addresses/${addresses[0].id}`), 404, 'not_found');
  expect((await owner.get('/addresses')).body).toEqual(addresses);
});

it('stores 20 addresses and refuses the next', async () => {
  const member = await server.createUser();
  const responses = await Promise.all(Array.from({ length: 21 }, () => saveAddress(member)));
  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['address_limit_reached']);
  expect((await member.get('/addresses')).body).toHaveLength(20);
});

it('looks up a full-width code, a code of two prefectures and an unknown code', async () => {
  const member = await server.createUser();
  const lookUpAreas = async postalCode =>
    (await member.get(`/postal-areas?${new URLSearchParams({ postalCode })}`)).body.items;

  expect(await lookUpAreas('〒１５０ー０００１')).toEqual([
    { prefecture: '東京都', city: '渋谷区', town: '神宮前' },
  ]);
  expect(await lookUpAreas('060-0000')).toEqual([
    { prefecture: '北海道', city: '札幌市中央区', town: '' },
  ]);
  expect((await lookUpAreas('498-0000')).map(area => area.prefecture)).toEqual([
    '愛知県',
    '三重県',
  ]);
  expect(await lookUpAreas('000-0000')).toEqual([]);
});
