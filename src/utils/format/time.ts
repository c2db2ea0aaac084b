import moment from 'moment';

// Short enough for a card's line of facts.
moment.updateLocale('en', {
  relativeTime: {
    s: '1 min',
    ss: '1 min',
    m: '1 min',
    mm: '%d min',
    h: '1 h',
    hh: '%d h',
    d: '1 d',
    dd: '%d d',
    M: '1 mo',
    MM: '%d mo',
    y: '1 y',
    yy: '%d y',
  },
});

export function age(time: string | number): string {
  return moment().diff(time, 'seconds') < 45 ? 'just now' : moment(time).fromNow();
}

export function longDate(time: string | number): string {
  return moment(time).format('D MMMM YYYY');
}

export function clockTime(time: string): string {
  return moment(time).format('HH:mm');
}

export function dayName(time: string): string {
  const days = moment().startOf('day').diff(moment(time).startOf('day'), 'days');
  return ['Today', 'Yesterday'][days] ?? longDate(time);
}

export function monthAndYear(time: string): string {
  return moment(time).format('MMMM YYYY');
}
