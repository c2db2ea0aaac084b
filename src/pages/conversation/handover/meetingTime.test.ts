import { timeOn } from './meetingTime';

// The clocks go forward on this day.
const DAY = new Date(2027, 2, 28).getTime();

test.each(['18:30', '18.30', '18,30', '1830', ' 18:30 Uhr', '6:30 pm', '6.30PM'])(
  '%s is half past six in the evening',
  typed => {
    expect(timeOn(DAY, typed)).toBe(new Date(2027, 2, 28, 18, 30).toISOString());
  },
);

test.each([
  ['9', 9],
  ['900', 9],
  ['18 Uhr', 18],
  ['12 am', 0],
  ['12 pm', 12],
])('%s is a full hour', (typed, hour) => {
  expect(timeOn(DAY, typed)).toBe(new Date(2027, 2, 28, hour).toISOString());
});

test.each(['', 'soon', '24:00', '18:60', '18 pm', '18:3'])('“%s” is no time', typed =>
  expect(timeOn(DAY, typed)).toBeNull(),
);
