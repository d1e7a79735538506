import { expect, it } from 'vitest';
import { calculateDeliverySchedule, formatDeliveryDate } from '../src/deliverySchedule';

it.each([
  ['at 12:59 on a Monday', '2027-06-07T12:59:59+09:00', '2027-06-14', '2027-06-16'],
  ['at the 13:00 cut-off', '2027-06-07T13:00:00+09:00', '2027-06-15', '2027-06-17'],
  [
    'on Monday in Tokyo while it is Sunday in UTC',
    '2027-06-06T15:30:00Z',
    '2027-06-14',
    '2027-06-16',
  ],
  ['on a Saturday morning', '2027-06-05T09:00:00+09:00', '2027-06-14', '2027-06-16'],
  ['before the Golden Week holidays', '2027-04-28T09:00:00+09:00', '2027-05-11', '2027-05-13'],
])(
  'schedules 5 production days for an order placed %s',
  (_name, orderedAt, shipByDate, arrivalDate) => {
    expect(calculateDeliverySchedule(new Date(orderedAt), 5)).toEqual({ shipByDate, arrivalDate });
  },
);

it('formats a date with its weekday in both languages', () => {
  expect(formatDeliveryDate('2027-01-19', 'en')).toMatch(/^Tue,? 19 Jan$/);
  expect(formatDeliveryDate('2027-01-19', 'ja')).toBe('1月19日(火)');
});
