// Decides which places a postcode file stands for.
import type { Row } from '#server/infra/db/schema';
import { groupBy } from '#server/infra/lists';
import { haversine, toPoint, type Position } from '#src/utils/rules/place/distance';
import { centreOf, isSameArea, isSameTown, kmApart } from './geometry';
import type { PostcodeRow } from './geonames';
import { shortTownKey, storedPostcodeKey, townKey } from './keys';
import { highest } from './lists';

export type NewPlace = Omit<Row<'places'>, 'id' | 'population' | 'isRetired'>;
export type KnownTown = Pick<Row<'places'>, 'country' | 'town' | 'region' | 'lat' | 'lng' | 'population'>;

/** A town that the file seems to hold and does not, with the name of the real town there. */
export interface FalseTown extends Position {
  country: string;
  searchKey: string;
  realTown: string;
}

export interface Plan {
  postcodes: NewPlace[];
  towns: NewPlace[];
  falseTowns: FalseTown[];
}

type PopulationOf = (row: PostcodeRow, keyOf: (name: string) => string) => number;

const CITY_POPULATION = 100_000;

const townName = (row: PostcodeRow): string => `${row.country} ${row.region} ${row.town}`;

export function planPlaces(rows: PostcodeRow[], knownTowns: KnownTown[]): Plan {
  const populationOf = populationReader(knownTowns);
  const isCompany = (row: PostcodeRow): boolean => row.isOrganisation === true && populationOf(row, townKey) === 0;
  const sorted = groupBy(rows, isCompany);
  const namesakes = [...groupBy(sorted.get(false) ?? [], townName).values()].map(townsOfOneName);
  const clusters = namesakes.flatMap(({ towns }) => towns);
  const rowCounts = new Map(namesakes.map(({ towns }) => [townName(towns[0][0]), towns.flat().length]));

  const townRows = clusters.flat();
  const runs = groupBy(townRows, runName);
  const postcodes = [...groupBy(townRows, postcodeName).values()].map(group =>
    postcodeOf(withoutMisfiled(group, runs), populationOf, rowCounts),
  );
  const falseTowns = namesakes.flatMap(({ strays }) => strays).map(row => falseTown(row, row.town));

  const companies = sorted.get(true);
  if (companies) {
    const byName = new Map(postcodes.map(place => [`${place.country} ${place.searchKey}`, place]));
    const hostOf = hostFinder(townRows, byName, knownTowns);
    for (const [name, group] of groupBy(companies, postcodeName)) {
      const host = hostOf(group[0]);
      if (!host) continue;
      falseTowns.push(...group.map(row => falseTown(row, host.town)));
      if (!byName.has(name)) postcodes.push(placeAt(group, { ...group[0], town: host.town, region: host.region }));
    }
  }

  // Rows with a city's name belong to that city, also where they lie apart from the rest at its edge.
  const parts = groupBy(clusters, ([row]) => populationOf(row, townKey) >= CITY_POPULATION);
  falseTowns.push(
    ...(parts.get(true) ?? []).map(group => falseTown({ ...group[0], ...centreOf(group) }, group[0].town)),
  );
  const towns = (parts.get(false) ?? []).map(group => ({
    ...placeAt(group, group[0]),
    postcode: null,
    searchKey: townKey(group[0].town),
  }));
  return { postcodes, towns, falseTowns };
}

function postcodeName(row: PostcodeRow): string {
  return `${row.country} ${storedPostcodeKey(row)}`;
}

/** The same for postcodes that differ only in their last character, which lie side by side. */
function runName(row: PostcodeRow): string {
  return row.country + row.postcode.slice(0, -1);
}

/** Where a postcode's rows lie far apart, those count that lie where the rest of its run does. */
function withoutMisfiled(group: PostcodeRow[], runs: Map<string, PostcodeRow[]>): PostcodeRow[] {
  const [first, ...others] = group;
  if (others.every(row => isSameArea(row, first))) return group;
  const neighbours = runs.get(runName(first))?.filter(row => row.postcode !== first.postcode) ?? [];
  const fitting = group.filter(row => neighbours.some(neighbour => isSameArea(neighbour, row)));
  return fitting.length > 0 ? fitting : group;
}

function placeAt(group: PostcodeRow[], row: PostcodeRow): NewPlace {
  const { country, postcode, town, region } = row;
  return { country, postcode, town, region, searchKey: storedPostcodeKey(row), ...centreOf(group) };
}

function falseTown({ country, town, lat, lng }: PostcodeRow, realTown: string): FalseTown {
  return { country, searchKey: townKey(town), lat, lng, realTown };
}

/** The population of the known town of a row's name and area, with names compared by the given key. */
function populationReader(knownTowns: KnownTown[]): PopulationOf {
  const byShortName = groupBy(knownTowns, town => shortTownKey(town.town));
  return (row, keyOf) => {
    const namesakes = byShortName.get(shortTownKey(row.town)) ?? [];
    const here = namesakes.filter(town => reaches(town, row) && keyOf(town.town) === keyOf(row.town));
    return Math.max(0, ...here.map(town => town.population));
  };
}

function reaches(town: KnownTown, row: PostcodeRow): boolean {
  return town.population >= CITY_POPULATION ? isSameArea(town, row) : isSameTown(town, row);
}

/** A district may carry its city's name before its own, as Brno-Trnitá does. */
function cityOf(row: PostcodeRow, populationOf: PopulationOf): PostcodeRow[] {
  const city = { ...row, town: row.town.split(/ ?[-–] ?/)[0] };
  return populationOf(city, townKey) >= CITY_POPULATION ? [city] : [];
}

/** A postcode is named after its largest town; failing that, the one with most postcodes, then the most central. */
function postcodeOf(group: PostcodeRow[], populationOf: PopulationOf, rowCounts: Map<string, number>): NewPlace {
  if (group.every(row => row.town === group[0].town)) return placeAt(group, group[0]);
  const centre = toPoint(centreOf(group));
  const [{ row }] = group
    .flatMap(candidate => [candidate, ...cityOf(candidate, populationOf)])
    .map(candidate => ({
      row: candidate,
      population: populationOf(candidate, shortTownKey),
      rowCount: rowCounts.get(townName(candidate)) ?? 0,
      offCentre: haversine(toPoint(candidate), centre),
    }))
    .sort((a, b) => b.population - a.population || b.rowCount - a.rowCount || a.offCentre - b.offCentre);
  return placeAt(group, row);
}

/**
 * One region can have several villages of one name, far apart, while a city's postcodes lie close to each other.
 * A lone row far from a town whose run of postcodes it belongs to is a stray: its position is wrong.
 */
function townsOfOneName(rows: PostcodeRow[]): { towns: PostcodeRow[][]; strays: PostcodeRow[] } {
  const clusters: PostcodeRow[][] = [];
  for (const row of rows) {
    const near = clusters.filter(cluster => cluster.some(other => isSameTown(other, row)));
    // A row between two clusters shows that they are one.
    for (const cluster of near.slice(1)) near[0].push(...clusters.splice(clusters.indexOf(cluster), 1)[0]);
    if (!near.at(0)?.push(row)) clusters.push([row]);
  }
  const strays: PostcodeRow[] = [];
  const cities = clusters.filter(cluster => cluster.length > 1);
  const towns = clusters.filter(([row, ...others]) => {
    const home = others.length === 0 && cities.find(city => city.some(other => isSameRun(other, row)));
    if (!home) return true;
    strays.push(row);
    home.push({ ...row, ...centreOf(home) });
    return false;
  });
  return { towns, strays };
}

function isSameRun(a: PostcodeRow, b: PostcodeRow): boolean {
  return a.district === b.district && runName(a) === runName(b);
}

/** Finds the town of a company: that of the nearest postcode in its district, or else the largest town close by. */
function hostFinder(
  rows: PostcodeRow[],
  postcodes: Map<string, NewPlace>,
  knownTowns: KnownTown[],
): (company: PostcodeRow) => Pick<NewPlace, 'town' | 'region'> | undefined {
  const districtName = (row: PostcodeRow): string => `${row.country} ${row.district}`;
  const districts = groupBy(
    rows.filter(row => row.district),
    districtName,
  );
  const towns = [...knownTowns, ...[...postcodes.values()].map(place => ({ ...place, population: 1 }))];
  return company => {
    const point = toPoint(company);
    const neighbour = highest(districts.get(districtName(company)) ?? [], row => -haversine(toPoint(row), point));
    if (neighbour) return postcodes.get(postcodeName(neighbour));
    const near = towns.filter(town => Math.abs(town.lat - company.lat) < 1 && isSameArea(town, company));
    return highest(near, town => town.population / (1 + kmApart(town, company)) ** 2);
  };
}
