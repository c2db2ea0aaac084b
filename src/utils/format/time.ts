import moment, { type Moment } from 'moment';
import type { Translator } from '#src/utils/text/translator';

/** Moment's own locales would be a second file for each language, so it gets its words from the catalogue. */
function momentIn(t: Translator, time: string | number): Moment {
  const locale = `catalogue-${t.language}`;
  if (!moment.locales().includes(locale)) {
    const ago = (unit: 'minutes' | 'hours' | 'days' | 'months' | 'years') => (count: number) =>
      t(`time.ago.${unit}`, { count });
    const [m, h, d, M, y] = [ago('minutes'), ago('hours'), ago('days'), ago('months'), ago('years')];
    moment.defineLocale(locale, {
      months: t('time.months').split(' '),
      relativeTime: { past: '%s', m, mm: m, h, hh: h, d, dd: d, M, MM: M, y, yy: y },
    });
  }
  return moment(time).locale(locale);
}

export function age(t: Translator, time: string | number): string {
  return moment().diff(time, 'seconds') < 45 ? t('time.justNow') : momentIn(t, time).fromNow();
}

export function longDate(t: Translator, time: string | number): string {
  return momentIn(t, time).format(t('time.datePattern'));
}

export function clockTime(t: Translator, time: string): string {
  return momentIn(t, time).format(t('time.clockPattern'));
}

export function dayName(t: Translator, time: string): string {
  const days = moment().startOf('day').diff(moment(time).startOf('day'), 'days');
  return [t('time.today'), t('time.yesterday')][days] ?? longDate(t, time);
}

export function monthAndYear(t: Translator, time: string): string {
  return momentIn(t, time).format(t('time.monthPattern'));
}

/** For a day that is near. */
export function comingDay(t: Translator, time: string | number): string {
  const days = moment(time).startOf('day').diff(moment().startOf('day'), 'days');
  const weekday = t('time.weekdays').split(' ')[moment(time).day()];
  return [t('time.today'), t('time.tomorrow')][days] ?? `${weekday} ${momentIn(t, time).format(t('time.dayPattern'))}`;
}
