import { parsePostcodes } from './geonames';
import { planPlaces } from './plan';

const row = (country, postcode, town, lat, lng) =>
  [country, postcode, town, 'Region', '01', '', '', '', '', lat, lng, 4].join('\t');
const city = (country, town, lat, lng) => ({ country, town, region: 'Region', lat, lng, population: 230_000 });

test('a postcode of several districts is named after their city', () => {
  const rows = [row('CZ', '602 00', 'Trnitá', 49.19, 16.62), row('CZ', '602 00', 'Brno-město', 49.2, 16.6)];
  const { postcodes } = planPlaces(parsePostcodes(rows.join('\n')), [city('CZ', 'Brno', 49.2, 16.61)]);
  expect(postcodes.map(place => place.town)).toEqual(['Brno']);
});

test('rows at a city’s far edge make no second town', () => {
  const rows = [row('SK', '040 01', 'Košice', 48.72, 21.26), row('SK', '044 71', 'Košice', 48.6, 21.0)];
  expect(planPlaces(parsePostcodes(rows.join('\n')), [city('SK', 'Košice', 48.71, 21.26)]).towns).toEqual([]);
});

test('a row without a latitude and a last row of totals are skipped and counted', () => {
  const notify = jest.fn();
  const rows = [row('DE', '10115', 'Berlin', 52.53, 13.38), row('DE', '10117', 'Berlin', 'n/a', 13.38), 'Total\t2'];
  expect(parsePostcodes(rows.join('\n'), notify).map(place => place.postcode)).toEqual(['10115']);
  expect(notify.mock.calls).toEqual([[expect.stringContaining('Skipped 2 rows (the first on line 2)')]]);
});
