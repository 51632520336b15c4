// A local date is "2027-01-06". Sums on it are done in UTC, where every day has 24 hours.
const DAY_MS = 86_400_000;
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const localDateOf = (moment: Date): string =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

export const localTimeOf = (moment: Date): string =>
  `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** The Monday of the date's week. */
export const weekStartOf = (date: string): string => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
