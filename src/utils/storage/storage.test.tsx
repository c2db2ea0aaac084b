import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as z from 'zod';
import { expectText, launch, marketForPhone, press } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { saveToken } from '#src/utils/device/tokenStore';
import { readStored, writeStored } from './deviceStorage';
import { loadState } from './storage';
import STORED from './storedBy010.json';
import STORED_BY_020 from './storedBy020.json';

const market = marketForPhone();
let ana;
beforeAll(async () => {
  ana = await signUp(market, 'Ana');
  await ana.publish();
});
beforeEach(async () => {
  for (const [key, value] of Object.entries(STORED)) await AsyncStorage.setItem(key, JSON.stringify(value));
  await saveToken(ana.token);
});

const draftsShown = async () => (await screen.findAllByRole('button', { name: /^Discard draft/ })).length;

test('what 0.1.0 stored opens whole', async () => {
  const { session, browse, drafts } = await loadState();
  expect([session.token, session.user, browse.cachedPage, drafts.habits]).toEqual([
    ana.token,
    {
      ...STORED.user,
      emailAlerts: false,
      alertsAnswered: false,
      pushDeals: true,
      pushWishes: true,
      role: 'member',
      suspension: null,
      language: 'en',
      isLanguageChosen: false,
    },
    // They were from wherever the phone was then.
    STORED.cachedPage.map(card => ({ ...card, distanceKm: null, region: null, ageRating: null })),
    STORED.habits,
  ]);
  expect(browse.location).toMatchObject(STORED.location);
  const old = Object.values(STORED).filter(value => value.form);
  expect(Object.values(drafts.byId)).toMatchObject(
    old.map(draft => ({ ...draft, form: { ...draft.form, game: { id: draft.form.game.id } } })),
  );

  await launch('my-ads');
  await press(/^Hades/);
  expect(await screen.findByLabelText('Description (optional)')).toHaveDisplayValue('A sample draft');
});

test('what 0.2.0 stored opens whole', async () => {
  await AsyncStorage.clear();
  for (const [key, stored] of Object.entries(STORED_BY_020)) await AsyncStorage.setItem(key, JSON.stringify(stored));
  const { user, habits, cachedPage, filters, location } = STORED_BY_020;
  const under = prefix =>
    Object.fromEntries(
      Object.entries(STORED_BY_020).flatMap(([key, { value }]) =>
        key.startsWith(prefix) ? [[key.slice(prefix.length), value]] : [],
      ),
    );
  expect(await loadState()).toMatchObject({
    session: { user: user.value },
    browse: { cachedPage: cachedPage.value, filters: filters.value, location: location.value },
    drafts: { byId: under('draft:'), habits: habits.value },
    outbox: { typed: under('outbox:typed:'), unsent: under('outbox:unsent:') },
  });
});

test('an edit from before exchanges had a platform wants any, in each of its forms', async () => {
  const old = Object.values(STORED).find(value => value.form);
  const value = { ...old, base: { form: old.form, version: null }, sent: [old.form] };
  await AsyncStorage.setItem(`draft:${old.id}`, JSON.stringify({ version: 2, value }));
  const form = { exchangePlatformId: null };
  expect((await loadState()).drafts.byId[old.id]).toMatchObject({ form, base: { form }, sent: [form] });
});

test('a draft from before shelves stands alone', async () => {
  const { shelf, ...value } = Object.values((await loadState()).drafts.byId)[0];
  await AsyncStorage.setItem(`draft:${value.id}`, JSON.stringify({ version: 3, value }));
  expect([shelf, (await loadState()).drafts.byId[value.id]]).toEqual([null, { ...value, shelf: null }]);
});

test.each(
  ['user', 'location', 'cachedPage', 'habits', 'draft:broken'].flatMap(key => [
    [key, '{"cut'],
    [key, '[{"id":7}]'],
  ]),
)('with %s stored as %s, the member is signed in and has their drafts', async (key, junk) => {
  await AsyncStorage.setItem(key, junk);
  await launch('my-ads');
  expect(await draftsShown()).toBe(2);
});

test('with the keychain locked the rest loads, nothing is erased, and the session is back once it opens', async () => {
  const keychain = jest.requireMock('react-native-keychain');
  const { getGenericPassword } = keychain;
  keychain.getGenericPassword = () => Promise.reject(new Error('User interaction is not allowed'));
  AppState.addEventListener.mockClear();
  await launch();
  await expectText(/· 5 km ·/);
  await press('My ads');
  await expectText('Send code');

  Object.assign(keychain, { getGenericPassword });
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
  );
  expect(await draftsShown()).toBe(2);
});

test('a value is migrated from its version, and one from a newer app is left alone', async () => {
  const first = { schema: z.string() };
  const third = { schema: z.array(z.number()), migrations: [Number, value => [value]] };
  writeStored('sample', first, '7');
  expect(await readStored('sample', third)).toEqual([7]);
  writeStored('sample', third, [8]);
  expect(await readStored('sample', { schema: z.unknown() })).toBeNull();
  expect(await readStored('sample', third)).toEqual([8]);
});
