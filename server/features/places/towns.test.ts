import { signUp } from '#server/testing/client';
import { folderWithRoom, removeFolder } from '#server/testing/folders';
import { startServer } from '#server/testing/process';
import { OTHER_NAMES } from './otherNames';

const folder = folderWithRoom();
let market;
beforeAll(async () => {
  market = await startServer(folder);
});
afterAll(async () => {
  await market.stop('SIGKILL');
  await removeFolder(folder);
});

const find = async query => (await market.visitor.get(`/places?${new URLSearchParams(query)}`)).items;

test.each([
  ['muenchen', 'DE', 'München'],
  ['Munich', 'DE', 'Munich'],
  ['wien', 'AT', 'Wien'],
  ['Roma', 'IT', 'Roma'],
  ['den haag', 'NL', 'Den Haag'],
  ['kobenhavn', 'DK', 'København'],
  ['αθηνα', 'GR', 'Αθήνα'],
])('on a fresh install, %j suggests the city first', async (q, country, town) => {
  expect((await find({ q }))[0]).toMatchObject({ country, town });
  expect((await signUp(market, 'Ana', { country, town: q })).user).toMatchObject({ town });
});

test('each other name leads to the one built-in town that it stands for', async () => {
  for (const [country, towns] of Object.entries(OTHER_NAMES)) {
    const positionsOf = async q =>
      (await find({ q, country })).filter(place => place.town === q).map(({ lat, lng }) => ({ lat, lng }));
    for (const [town, names] of Object.entries(towns)) {
      const positions = await positionsOf(town);
      expect({ town, count: positions.length }).toEqual({ town, count: 1 });
      for (const name of names) expect([name, await positionsOf(name)]).toEqual([name, positions]);
    }
  }
});
