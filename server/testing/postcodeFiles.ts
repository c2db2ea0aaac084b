type Line = [
  country: string,
  postcode: string,
  name: string,
  region: string,
  regionCode: string,
  district: string,
  lat: number | '',
  lng: number | '',
  accuracy: number | '',
];

const LINES: Line[] = [
  // The city is neither the first nor the most central name.
  ['AT', '6020', 'Mutters', 'Tirol', '07', '703', 47.21, 11.38, 4],
  ['AT', '6020', 'Natters', 'Tirol', '07', '703', 47.23, 11.38, 4],
  ['AT', '6020', 'Innsbruck', 'Tirol', '07', '701', 47.27, 11.39, 4],
  ['CH', '5999', 'Winzigen AG', 'Aargau', 'AG', '1901', 47.39, 8.08, 4],
  ['DE', '70173', 'Stuttgart', 'Baden-Württemberg', 'BW', '08111', 48.78, 9.18, 4],
  ['DE', '70322', 'Daimler AG', 'Baden-Württemberg', '01', '08111', 48.79, 9.24, ''],
  ['DE', '10150', 'Berliner Feuerwehr', 'Land Berlin', '16', '11000', 52.52, 13.41, ''],
  ['DE', '99991', 'Winzigamt', 'Thüringen', 'TH', '16064', 51.15, 10.55, ''],
  ['DE', '99910', 'Kleinwinzigdorf', 'Thüringen', 'TH', '16064', 51.1, 10.3, 4],
  ['DE', '99920', 'Kleinwinzigdorf', 'Thüringen', 'TH', '16064', 51.2, 10.8, 4],
  ['DE', '1067', 'Dresden', 'Sachsen', 'SN', '14612', 51.06, 13.72, 4],
  ['FR', '75011', 'Paris 11', 'Île-de-France', '11', '751', 48.86, 2.38, 5],
  ['GB', 'SW1A', 'London', 'England', 'ENG', '', 51.5, -0.13, 4],
  ['GB', 'DE1', 'Derby', 'England', 'ENG', '', 52.92, -1.48, 4],
  ['IT', '75011', 'Accettura', 'Basilicata', '02', 'MT', 40.49, 16.16, 4],
  ['LT', '38052', 'Panevėžys', 'Panevėžys', '60', '27', 55.73, 24.35, 4],
  ['LT', '38052', '', 'Panevėžys', '60', '66', 55.73, 24.35, 3],
  ['LT', '38053', 'Niekur', 'Panevėžys', '60', '66', '', '', ''],
  ['LU', 'L-4906', 'Dippach', 'Capellen', 'CA', '03', 49.59, 5.98, 4],
  ['NL', '4906', 'Oosterhout', 'North Brabant', '06', '0826', 51.65, 4.85, ''],
  ['NL', '2323', 'Leiden', 'South Holland', '11', '0546', 52.14, 4.47, ''],
  ['NL', '2324', 'Leiden', 'South Holland', '11', '0546', 52.15, 4.47, ''],
  // Filed under a postcode of another town.
  ['NL', '2324', 'Amersfoort', 'Utrecht', '09', '0307', 52.16, 5.39, ''],
  ['NL', '3061', 'Rotterdam', 'South Holland', '11', '0599', 51.93, 4.5, ''],
  // In the sea.
  ['NL', '3062', 'Rotterdam', 'South Holland', '11', '0599', 51.86, 3.94, ''],
  ['NL', '3063', 'Rotterdam', 'South Holland', '11', '0599', 51.91, 4.52, ''],
];

/** A file in GeoNames' format with each kind of fault that the real ones have. */
export const AWKWARD_POSTCODES = LINES.map(
  ([country, postcode, name, region, regionCode, district, ...position]) =>
    `${[country, postcode, name, region, regionCode, '', district, '', '', ...position].join('\t')}\n`,
).join('');
