import holidayCalendar from '@holiday-jp/holiday_jp';

export const ORDER_CUTOFF_HOUR = 13;
export const TRANSIT_DAYS = 2;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** Asia/Tokyo has no daylight saving time, so a fixed offset replaces Intl's time zone data. */
const TOKYO_OFFSET_MS = 9 * HOUR_MS;
const HOLIDAY_DATES_MS = new Set(Object.keys(holidayCalendar.holidays).map(Date.parse));

/** Calendar dates in Asia/Tokyo, as YYYY-MM-DD. */
interface DeliverySchedule {
  shipByDate: string;
  arrivalDate: string;
}

/** Returns the calendar date of `instant` in Asia/Tokyo, as YYYY-MM-DD. */
export function getTokyoDate(instant: Date): string {
  return new Date(instant.getTime() + TOKYO_OFFSET_MS).toISOString().slice(0, 10);
}

/** `dateMs` is a calendar date as `Date.parse` returns it. */
function isBusinessDay(dateMs: number): boolean {
  const weekdayIndex = new Date(dateMs).getUTCDay();
  return weekdayIndex !== 0 && weekdayIndex !== 6 && !HOLIDAY_DATES_MS.has(dateMs);
}

function addBusinessDays(startDate: string, dayCount: number): string {
  let dateMs = Date.parse(startDate);
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    dateMs += DAY_MS;
    if (isBusinessDay(dateMs)) {
      remainingDayCount -= 1;
    }
  }
  return getTokyoDate(new Date(dateMs));
}

/** Returns the arrival date of a parcel that ships on `shipDate`. */
export function calculateArrivalDate(shipDate: string): string {
  return addBusinessDays(shipDate, TRANSIT_DAYS);
}

/**
 * Returns the ship-by and arrival dates of an order. An order is accepted on the same business day
 * before the cut-off, otherwise on the next; production and transit count business days from there.
 */
export function calculateDeliverySchedule(
  orderedAt: Date,
  productionDays: number,
): DeliverySchedule {
  const orderDate = getTokyoDate(orderedAt);
  const tokyoHour = new Date(orderedAt.getTime() + TOKYO_OFFSET_MS).getUTCHours();
  const isAcceptedOnOrderDate =
    isBusinessDay(Date.parse(orderDate)) && tokyoHour < ORDER_CUTOFF_HOUR;
  const shipByDate = addBusinessDays(orderDate, productionDays + (isAcceptedOnOrderDate ? 0 : 1));
  return { shipByDate, arrivalDate: calculateArrivalDate(shipByDate) };
}

/** Formats a YYYY-MM-DD date with its weekday: "Tue 19 Jan" or "1月19日(火)". */
export function formatDeliveryDate(date: string, language: string): string {
  return new Date(date).toLocaleDateString(language === 'ja' ? 'ja-JP' : 'en-GB', {
    timeZone: 'UTC',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
  });
}
