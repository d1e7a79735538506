import { expect, it } from 'vitest';
import {
  createIntegerInputSchema,
  parseInteger,
  parsePhoneNumber,
  parsePostalCode,
} from '../src/inputNormalization';

it.each([
  '1500001',
  '150-0001',
  '１５０－０００１',
  '１５０ー０００１',
  '〒150−0001',
  ' 150　0001 ',
])('parses postal code %j as 1500001', text => {
  expect(parsePostalCode(text)).toBe('1500001');
});

it.each(['', '150001', '15000011', '150.0001', '①500001'])('refuses postal code %j', text => {
  expect(parsePostalCode(text)).toBeNull();
});

it.each([
  '03-1234-5678',
  '０３ー１２３４ー５６７８',
  '03（1234）5678',
  '+81 3 1234 5678',
  '+81 (0)3-1234-5678',
])('parses phone number %j as 0312345678', text => {
  expect(parsePhoneNumber(text)).toBe('0312345678');
});

it.each(['0.1', '1e1', '1234-5678', '090123456789', '+1 202 555 0100'])(
  'refuses phone number %j',
  text => {
    expect(parsePhoneNumber(text)).toBeNull();
  },
);

it.each(['1200', '１２００', '1,200', '１，２００', ' 1200　', '01200'])(
  'parses %j as 1200',
  text => {
    expect(parseInteger(text)).toBe(1200);
  },
);

it.each(['', '0.1', '1e1', '-1', '0x10', '1,20', '1 2', '1²'])('refuses integer %j', text => {
  expect(parseInteger(text)).toBeNull();
});

it('accepts typed integers from the minimum to the maximum', () => {
  const schema = createIntegerInputSchema(1, 999);
  expect(['0', '１', '999', '1000'].map(text => schema.safeParse(text).data)).toEqual([
    undefined,
    1,
    999,
    undefined,
  ]);
});
