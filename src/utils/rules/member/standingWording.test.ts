import { ENGLISH } from '#server/testing/english';
import { standingText } from './standingWording';

test.each([
  [0, 0, 0, 'No deals or ratings yet'],
  [1, 0, 0, '1 deal · No ratings yet'],
  [3, 2, 0, '3 deals · 2 good ratings'],
  [0, 0, 1, 'No deals yet · 1 bad rating'],
  [1200, 1, 2, '1,200 deals · 1 good rating, 2 bad'],
])('%d deals, %d good and %d bad read "%s"', (deals, positive, negative, text) => {
  expect(standingText(ENGLISH, { deals, ratings: { positive, negative } })).toBe(text);
});
