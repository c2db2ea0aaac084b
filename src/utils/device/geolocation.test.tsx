import AsyncStorage from '@react-native-async-storage/async-storage';
import { requested } from '#jest/network';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { location } from '#jest/standIns/location';
import { signUp } from '#server/testing/client';

const market = marketForPhone();
beforeAll(async () => {
  await (await signUp(market, 'Near', { country: 'DE', postcode: '10967' })).publish({ title: 'Hades' });
});

async function chooseDistance() {
  await launch();
  await expectText('Hades');
  await press('Filters');
  expect(location.prompts).toBe(0);
  await press('25 km', 'radio');
}

test('the prompt comes when a distance is chosen, and only a rounded position is sent or stored', async () => {
  location.coords = { latitude: 52.532178, longitude: 13.381294 };
  await chooseDistance();
  await expectText('Your location');
  await press(/^Show( \d+)? ads?$/);
  await expectText(/· 5 km ·/);
  expect(location).toMatchObject({ prompts: 1, configuration: { authorizationLevel: 'whenInUse' } });
  expect(requested).toContainEqual(expect.stringMatching(/lat=52\.53&lng=13\.38(&|$)/));
  const stored = await meanwhile(AsyncStorage.getAllKeys().then(keys => AsyncStorage.getMany(keys)));
  expect(JSON.stringify([requested, stored])).not.toMatch(/52\.532|13\.381/);
});

test.each([
  ['the prompt is refused', { answer: 'refused', coords: { latitude: 48.15, longitude: 17.11 } }],
  ['the phone finds no position', { coords: null }],
])('a postcode does the job when %s', async (_name, phone) => {
  Object.assign(location, phone);
  await chooseDistance();
  await expectText(/did not share its location/);
  await type('Postcode or town', '10115');
  await press(/^Show( \d+)? ads?$/);
  await expectText(/· 5 km ·/);
  expect(location.prompts).toBe(1);
});
