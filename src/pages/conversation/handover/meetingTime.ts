import moment from 'moment';

/** The starts of today and the days after it. */
export function comingDays(count: number): number[] {
  return Array.from({ length: count }, (_, index) => moment().startOf('day').add(index, 'days').valueOf());
}

/** A time of day as people type it: `18:30`, `18.30`, `1830`, `18 Uhr` or `6:30 pm`. Null if it is none. */
export function timeOn(day: number, typed: string): string | null {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2})(?:[:.,h ]?(\d\d))? ?(?:([ap])\.?m\.?|uhr|h)?$/i.exec(typed.trim()) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  if (!(Number(hours) < (half ? 13 : 24) && Number(minutes) < 60)) return null;
  return moment(day)
    .set({ hour, minute: Number(minutes) })
    .toISOString();
}
